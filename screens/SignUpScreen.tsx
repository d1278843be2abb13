import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SignUpScreen(): ReactElement {
  return <Text>SignUp is not built yet</Text>;
}
