import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCompleted } from '../../domain/items/item';
import type { Reminder } from '../../domain/items/reminder';
import { useSaveChange } from '../../hooks/useSaveChange';
import { reopenReminder } from '../../store/items/itemThunks';
import { Button } from '../common';

interface ReminderActionsProps {
  reminder: Reminder;
}

export function ReminderActions({ reminder }: ReminderActionsProps): ReactNode {
  const reminderId = reminder.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChange = useSaveChange();

  if (isCompleted(reminder)) {
    return (
      <Button
        variant="outline"
        icon="restore"
        label={t('reminder.reopen')}
        onPress={() => saveChange(reopenReminder(reminderId))}
        style={styles.mainButton}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="alarm-snooze"
        label={t('reminder.snooze.action')}
        onPress={() => navigation.navigate('Snooze', { reminderId })}
        style={styles.snoozeButton}
      />
      <Button
        icon="check"
        label={t('reminder.done.action')}
        onPress={() => navigation.navigate('MarkDone', { reminderId })}
        style={styles.mainButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  snoozeButton: { flexGrow: 1 },
  mainButton: { flexGrow: 8 },
});
