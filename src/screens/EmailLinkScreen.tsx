import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../components/auth/AuthLayout';
import { EmailForm } from '../components/auth/EmailForm';
import { SendEmailForm } from '../components/auth/SendEmailForm';
import { useAuthRequest } from '../components/auth/useAuthRequest';
import { ProgressState, Screen } from '../components/common';
import { useServices } from '../hooks/useServices';
import type { AuthScreenProps } from '../types/authNavigation';

/** Completes the sign-in of an opened link. It asks for the address only when it has to. */
export function EmailLinkScreen({ route }: AuthScreenProps<'EmailLink'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { isBusy, failure, runRequest } = useAuthRequest();
  const [typedEmail, setTypedEmail] = useState<string | null>(null);
  const { url, email: storedEmail } = route.params;
  const email = typedEmail ?? storedEmail ?? '';

  useEffect(() => {
    if (storedEmail) {
      runRequest(() => auth.signInWithEmailLink(storedEmail, url));
    }
  }, [auth, runRequest, storedEmail, url]);

  function submitEmail(submittedEmail: string): Promise<void> {
    setTypedEmail(submittedEmail);
    return runRequest(() => auth.signInWithEmailLink(submittedEmail, url));
  }

  if (storedEmail && !typedEmail && !failure) {
    return (
      <Screen>
        <ProgressState title={t('auth.openedLink.signingIn')} />
      </Screen>
    );
  }
  if (failure === 'linkExpired') {
    return (
      <AuthLayout
        icon="link-variant-off"
        tone="orange"
        title={t('auth.openedLink.expiredTitle')}
        message={t('auth.failures.linkExpired')}
      >
        <SendEmailForm
          purpose="signInLink"
          initialEmail={email}
          submitLabel={t('auth.openedLink.sendNew')}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon="cellphone-link"
      title={t('auth.openedLink.confirmTitle')}
      message={t(
        storedEmail ? 'auth.openedLink.confirmMessage' : 'auth.openedLink.otherDeviceMessage',
      )}
    >
      <EmailForm
        initialEmail={email}
        submitLabel={t('auth.signIn')}
        isBusy={isBusy}
        failure={failure}
        onSubmit={submitEmail}
      />
    </AuthLayout>
  );
}
