import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { resetPassword } from '@/lib/api/generated';
import { passwordResetSchema, RESET_CODE_LENGTH } from '@/utils/credentials';

import { PasswordField } from './CredentialFields';

interface NewPasswordFormProps {
  email: string;
  onRequestNewCode: () => void;
}

export function NewPasswordForm({ email, onRequestNewCode }: NewPasswordFormProps): ReactElement {
  const { anonymousClient, startSession } = useSession();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    async sendRequest(values) {
      const { data } = await resetPassword({ client: anonymousClient, body: { ...values, email } });
      await startSession(data);
    },
  });

  return (
    <>
      <Text color="muted" className="px-1">
        {`If ${email} has an account, a code is on its way. A new password signs out your other phones.`}
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      <Button label="Get a new code" variant="text" onPress={onRequestNewCode} />
    </>
  );
}
