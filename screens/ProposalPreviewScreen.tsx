import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProposalPreviewScreen(): ReactElement {
  return <Text>ProposalPreview is not built yet</Text>;
}
