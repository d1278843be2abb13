import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileForm } from '@/hooks/useProfileForm';

import { LogoField } from './LogoField';

export function ProfileFields({ form, logoUri, setLogo }: ProfileForm): ReactElement {
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        isRequired
        placeholder="As customers know it"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <LogoField uri={logoUri} onChange={setLogo} />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Business email"
        hint="If blank, replies go to your sign-in email."
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('licenseNo')}
      />
      <FormTextField
        control={control}
        name="licenseNo"
        label="License number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('taxRatePct')}
      />
      <FormTextField
        control={control}
        name="taxRatePct"
        label="Default tax rate"
        hint="You can change it on each quote."
        placeholder="0"
        suffix="%"
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
    </>
  );
}
