import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SettingsScreen(): ReactElement {
  return <Text>Settings is not built yet</Text>;
}
