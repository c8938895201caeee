import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { AddChooserScreen } from '../screens/AddChooserScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditCompletionScreen } from '../screens/EditCompletionScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { MarkDoneScreen } from '../screens/MarkDoneScreen';
import { QuickReminderScreen } from '../screens/QuickReminderScreen';
import { ReceiptViewerScreen } from '../screens/ReceiptViewerScreen';
import { ReminderFormScreen } from '../screens/ReminderFormScreen';
import { SnoozeScreen } from '../screens/SnoozeScreen';
import { WarrantyFormScreen } from '../screens/WarrantyFormScreen';
import { selectSession } from '../store/session/sessionSlice';
import type { RootStackParamList } from '../types/navigation';
import { AuthNavigator } from './AuthNavigator';
import { TabNavigator } from './TabNavigator';
import { SHEET_OPTIONS, useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const isSignedIn = useAppSelector(state => selectSession(state).status === 'signedIn');
  const screenOptions = useStackOptions();

  return (
    // `lastUnhandled` opens a link that arrived while the user was signed out, after sign-in.
    <Stack.Navigator
      screenOptions={screenOptions}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
          <Stack.Screen name="WarrantyForm" component={WarrantyFormScreen} />
          <Stack.Screen name="ReceiptViewer" component={ReceiptViewerScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="AddChooser" component={AddChooserScreen} />
            <Stack.Screen name="QuickReminder" component={QuickReminderScreen} />
            <Stack.Screen name="MarkDone" component={MarkDoneScreen} />
            <Stack.Screen name="EditCompletion" component={EditCompletionScreen} />
            <Stack.Screen name="Snooze" component={SnoozeScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Auth" component={AuthNavigator} />
      )}
    </Stack.Navigator>
  );
}
