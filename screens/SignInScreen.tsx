import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SignInScreen(): ReactElement {
  return <Text>SignIn is not built yet</Text>;
}
