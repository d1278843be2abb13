import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProposalTermsScreen(): ReactElement {
  return <Text>ProposalTerms is not built yet</Text>;
}
