import type { ReactElement } from 'react';

import { AuthScreen } from '@/components/account/AuthScreen';
import { AuthSwitch } from '@/components/account/AuthSwitch';
import { BrandHeader } from '@/components/account/BrandHeader';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { Button } from '@/components/ui/Button';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { signIn } from '@/lib/api/generated';
import type { ScreenProps } from '@/types/navigation';
import { signInSchema } from '@/utils/credentials';

const WELCOME_HEADING = {
  title: 'Walk the job.\nLeave with the scope.',
  message: 'A proposal ready before you drive off.',
};
const EXPIRED_HEADING = {
  title: 'Sign in again',
  message: 'Your session ended. Work that hasn’t synced is still on this phone.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { session, anonymousClient, startSession } = useSession();
  const hasExpired = session.status === 'signedOut' && session.hasExpired;
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: async (body) =>
      startSession((await signIn({ client: anonymousClient, body })).data),
  });

  return (
    <AuthScreen
      header={<BrandHeader />}
      illustration="jobs"
      {...(hasExpired ? EXPIRED_HEADING : WELCOME_HEADING)}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <Button
        label="Forgot password?"
        variant="text"
        size="compact"
        className="-mr-2 -mt-3 self-end"
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <AuthSwitch
        prompt="New to Scopewright?"
        label="Sign up"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthScreen>
  );
}
