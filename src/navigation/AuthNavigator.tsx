import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { CheckInboxScreen } from '../screens/CheckInboxScreen';
import { EmailLinkScreen } from '../screens/EmailLinkScreen';
import { PendingDeletionScreen } from '../screens/PendingDeletionScreen';
import { RequestEmailScreen } from '../screens/RequestEmailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { selectAccountState } from '../store/account/accountSlice';
import type { AuthStackParamList } from '../types/authNavigation';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactNode {
  const { isDeletionPending } = useAppSelector(selectAccountState);
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isDeletionPending ? (
        <Stack.Screen name="PendingDeletion" component={PendingDeletionScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="RequestEmail" component={RequestEmailScreen} />
          <Stack.Screen name="CheckInbox" component={CheckInboxScreen} />
          <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
