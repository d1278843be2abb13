import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PasswordResetScreen(): ReactElement {
  return <Text>PasswordReset is not built yet</Text>;
}
