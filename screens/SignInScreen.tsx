import type { ReactElement } from 'react';

import { AuthHeading } from '@/components/account/AuthHeading';
import { AuthSwitch } from '@/components/account/AuthSwitch';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { signIn } from '@/lib/api/generated';
import type { ScreenProps } from '@/types/navigation';
import { signInSchema } from '@/utils/credentials';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { session, anonymousClient, startSession } = useSession();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: async (body) =>
      startSession((await signIn({ client: anonymousClient, body })).data),
  });

  return (
    <FormScreen>
      <AuthHeading
        illustration="jobs"
        title={'Walk the job.\nLeave with the scope.'}
        message="A proposal ready before you drive off."
      />
      {session.status === 'signedOut' && session.hasExpired && (
        <Banner
          title="Sign in again"
          message="Your session ended. Work that hasn’t synced is still on this phone."
        />
      )}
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
    </FormScreen>
  );
}
