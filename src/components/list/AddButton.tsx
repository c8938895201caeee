import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Colors, Radius, Shadows, Sizes, Spacing } from '../../constants/theme';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useStyles } from '../../hooks/useStyles';
import { Icon, Touchable } from '../common';

interface AddButtonProps {
  /** The due date that a new reminder starts with. */
  reminderDate?: CalendarDate;
}

/** The floating button that opens the add chooser. */
export function AddButton({ reminderDate }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('home.add.title')}
      onPress={() => navigation.navigate('AddChooser', { reminderDate })}
      style={styles.button}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: Spacing.lg,
      bottom: Spacing.lg,
      width: Sizes.addButton,
      height: Sizes.addButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: Radius.round,
      backgroundColor: colors.primary,
      boxShadow: Shadows.primary,
    },
  });
