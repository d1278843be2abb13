import type { ReactElement } from 'react';

import { PasswordResetScreen } from '@/screens/PasswordResetScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';

import { RootStack, SCREEN_OPTIONS } from './rootStack';

export function SignedOutNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="SignUp" component={SignUpScreen} />
      <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </RootStack.Navigator>
  );
}
