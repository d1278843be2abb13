import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SentProposalScreen(): ReactElement {
  return <Text>SentProposal is not built yet</Text>;
}
