import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../components/auth/AuthLayout';
import { FailureBanner } from '../components/auth/FailureBanner';
import { useAuthRequest } from '../components/auth/useAuthRequest';
import { AppText, Button, IconButton, RowContent, RowGroup, showToast } from '../components/common';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { sendAuthEmail } from '../store/account/emailThunks';
import type { AuthScreenProps } from '../types/authNavigation';

export function CheckInboxScreen({ navigation, route }: AuthScreenProps<'CheckInbox'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isBusy, failure, runRequest } = useAuthRequest();
  const { purpose, email } = route.params;

  function resendEmail(): Promise<void> {
    return runRequest(async () => {
      await dispatch(sendAuthEmail(purpose, email));
      showToast(t('auth.inbox.resent'));
    });
  }

  return (
    <AuthLayout
      icon="email-check-outline"
      tone="green"
      title={t('auth.inbox.title')}
      message={t(`auth.${purpose}.sent`)}
    >
      <RowGroup>
        <RowContent
          title={email}
          trailing={
            <IconButton
              icon="pencil-outline"
              color="primary"
              label={t('auth.inbox.changeEmail')}
              onPress={navigation.goBack}
            />
          }
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth.inbox.hint')}
      </AppText>
      <FailureBanner failure={failure} />
      <Button
        variant="outline"
        label={t('auth.inbox.resend')}
        isBusy={isBusy}
        onPress={resendEmail}
      />
      <Button variant="text" label={t('auth.backToSignIn')} onPress={navigation.popToTop} />
    </AuthLayout>
  );
}
