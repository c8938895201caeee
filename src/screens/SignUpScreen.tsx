import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../components/auth/AuthLayout';
import { CredentialsForm } from '../components/auth/CredentialsForm';
import { signUpSchema } from '../domain/account/credentials';
import { useServices } from '../hooks/useServices';
import type { AuthScreenProps } from '../types/authNavigation';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '' },
  });

  return (
    <AuthLayout
      icon="account-plus-outline"
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
    >
      <CredentialsForm
        form={form}
        isNewPassword
        submitLabel={t('auth.signUp.submit')}
        onSubmit={credentials => auth.signUp(credentials)}
      />
    </AuthLayout>
  );
}
