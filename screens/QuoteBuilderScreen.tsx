import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function QuoteBuilderScreen(): ReactElement {
  return <Text>QuoteBuilder is not built yet</Text>;
}
