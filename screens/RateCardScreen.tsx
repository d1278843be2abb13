import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function RateCardScreen(): ReactElement {
  return <Text>RateCard is not built yet</Text>;
}
