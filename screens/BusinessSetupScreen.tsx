import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function BusinessSetupScreen(): ReactElement {
  return <Text>BusinessSetup is not built yet</Text>;
}
