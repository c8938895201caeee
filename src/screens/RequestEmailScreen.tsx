import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../components/auth/AuthLayout';
import { SendEmailForm } from '../components/auth/SendEmailForm';
import type { AuthScreenProps } from '../types/authNavigation';

const ICONS = { signInLink: 'email-fast-outline', passwordReset: 'lock-reset' } as const;

/** Asks for the address that a sign-in link or a password reset link is sent to. */
export function RequestEmailScreen({ route }: AuthScreenProps<'RequestEmail'>): ReactNode {
  const { t } = useTranslation();
  const { purpose, email } = route.params;
  return (
    <AuthLayout
      icon={ICONS[purpose]}
      title={t(`auth.${purpose}.title`)}
      message={t(`auth.${purpose}.message`)}
    >
      <SendEmailForm
        purpose={purpose}
        initialEmail={email}
        submitLabel={t(`auth.${purpose}.submit`)}
      />
    </AuthLayout>
  );
}
