import { type ReactElement, useState } from 'react';

import { AuthScreen } from '@/components/account/AuthScreen';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';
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
  const header = <Header title="Reset password" onBack={navigation.goBack} />;

  if (isCodeSent) {
    return (
      <AuthScreen
        header={header}
        illustration="mail"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. A new password signs out your other phones.`}
      >
        <NewPasswordForm
          email={email}
          onRequestNewCode={() => setStep({ email, isCodeSent: false })}
        />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      header={header}
      illustration="password"
      title="Locked out?"
      message="We’ll email you a code so you can choose a new password."
    >
      <ResetRequestForm
        email={email}
        onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
      />
    </AuthScreen>
  );
}
