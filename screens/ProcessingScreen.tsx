import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProcessingScreen(): ReactElement {
  return <Text>Processing is not built yet</Text>;
}
