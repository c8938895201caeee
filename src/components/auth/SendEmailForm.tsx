import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { sendAuthEmail } from '../../store/account/emailThunks';
import type { EmailPurpose } from '../../types/account';
import type { AuthStackParamList } from '../../types/authNavigation';
import { EmailForm } from './EmailForm';
import { useAuthRequest } from './useAuthRequest';

interface SendEmailFormProps {
  purpose: EmailPurpose;
  initialEmail: string;
  submitLabel: string;
}

/** Sends the email for `purpose`, then opens `CheckInbox`. */
export function SendEmailForm({ purpose, ...formProps }: SendEmailFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<AuthStackParamList>>();
  const { isBusy, failure, runRequest } = useAuthRequest();

  function sendEmail(email: string): Promise<void> {
    return runRequest(async () => {
      await dispatch(sendAuthEmail(purpose, email));
      navigation.navigate('CheckInbox', { purpose, email });
    });
  }

  return <EmailForm {...formProps} isBusy={isBusy} failure={failure} onSubmit={sendEmail} />;
}
