import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function JobsScreen(): ReactElement {
  return <Text>Jobs is not built yet</Text>;
}
