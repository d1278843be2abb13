import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function DeleteAccountScreen(): ReactElement {
  return <Text>DeleteAccount is not built yet</Text>;
}
