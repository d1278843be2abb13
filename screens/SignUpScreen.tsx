import type { ReactElement } from 'react';

import { AuthScreen } from '@/components/account/AuthScreen';
import { AuthSwitch } from '@/components/account/AuthSwitch';
import { BrandHeader } from '@/components/account/BrandHeader';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { Button } from '@/components/ui/Button';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { signUp } from '@/lib/api/generated';
import type { ScreenProps } from '@/types/navigation';
import { signUpSchema } from '@/utils/credentials';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { anonymousClient, startSession } = useSession();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    async sendRequest(body) {
      const { data } = await signUp({ client: anonymousClient, body });
      await startSession(data, { isNewAccount: true });
    },
  });

  return (
    <AuthScreen
      header={<BrandHeader />}
      illustration="scope"
      title="Create your account"
      message="Free to start, with no card needed."
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={submitForm} />
      <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
      <AuthSwitch prompt="Have an account?" label="Sign in" onPress={navigation.goBack} />
    </AuthScreen>
  );
}
