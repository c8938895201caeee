import type { StackScreenProps } from '@react-navigation/stack';
import type { EmailPurpose, OpenedEmailLink } from './account';

/** `email` carries the typed address from one screen to the next. */
export type AuthStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  RequestEmail: { purpose: EmailPurpose; email: string };
  CheckInbox: { purpose: EmailPurpose; email: string };
  EmailLink: OpenedEmailLink;
  PendingDeletion: undefined;
};

export type AuthScreenProps<RouteName extends keyof AuthStackParamList> = StackScreenProps<
  AuthStackParamList,
  RouteName
>;
