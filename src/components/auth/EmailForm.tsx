import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { AuthFailure } from '../../domain/account/AuthError';
import { emailFormSchema } from '../../domain/account/credentials';
import { Button } from '../common';
import { EmailField } from './EmailField';
import { FailureBanner } from './FailureBanner';

interface EmailFormProps {
  initialEmail: string;
  submitLabel: string;
  isBusy: boolean;
  failure: AuthFailure | null;
  onSubmit: (email: string) => void;
}

export function EmailForm(props: EmailFormProps): ReactNode {
  const { initialEmail, submitLabel, isBusy, failure, onSubmit } = props;
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) => onSubmit(email));

  return (
    <FormProvider {...form}>
      <EmailField returnKeyType="go" onSubmitEditing={() => submitForm()} />
      <FailureBanner failure={failure} />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </FormProvider>
  );
}
