import { type ReactElement, useState } from 'react';

import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import type { ScreenProps } from '@/types/navigation';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({
    email: route.params?.email ?? '',
    isCodeSent: false,
  });
  return (
    <FormScreen header={<Header title="Reset password" onBack={navigation.goBack} />}>
      {isCodeSent ? (
        <NewPasswordForm
          email={email}
          onRequestNewCode={() => setStep({ email, isCodeSent: false })}
        />
      ) : (
        <ResetRequestForm
          email={email}
          onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
    </FormScreen>
  );
}
