import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import type { Credentials } from '../../domain/account/credentials';
import { Button } from '../common';
import { EmailField } from './EmailField';
import { FailureBanner } from './FailureBanner';
import { PasswordField } from './PasswordField';
import { useAuthRequest } from './useAuthRequest';

interface CredentialsFormProps {
  form: UseFormReturn<Credentials>;
  isNewPassword?: boolean;
  submitLabel: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export function CredentialsForm({
  form,
  isNewPassword = false,
  submitLabel,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { isBusy, failure, runRequest } = useAuthRequest();
  const submitForm = form.handleSubmit(credentials => runRequest(() => onSubmit(credentials)));

  return (
    <FormProvider {...form}>
      <EmailField
        // iOS pairs a saved password with the field whose content type is `username`.
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNewPassword={isNewPassword} onSubmit={submitForm} />
      <FailureBanner failure={failure} />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </FormProvider>
  );
}
