import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Colors, Radius, Shadows, Sizes, Spacing } from '../../constants/theme';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useStyles } from '../../hooks/useStyles';
import { Icon, Touchable } from '../common';
import { AddSheet } from './AddSheet';

interface AddButtonProps {
  /** The due date that a new reminder starts with. */
  reminderDate?: CalendarDate;
}

/** The floating button that opens the add chooser. */
export function AddButton({ reminderDate }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('home.add.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="plus" size={28} color="onPrimary" />
      </Touchable>
      <AddSheet
        isVisible={isSheetVisible}
        reminderDate={reminderDate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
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
