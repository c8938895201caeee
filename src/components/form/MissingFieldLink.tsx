import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Button } from '../common';

/** At the default text size, a window this high shows every required field without scrolling. */
const MIN_FULL_FORM_HEIGHT = 760;

interface MissingFieldLinkProps {
  onPress: () => void;
}

/** Leads from a draft's disabled Confirm to the field that blocks it, when that may be off screen. */
export function MissingFieldLink({ onPress }: MissingFieldLinkProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale >= MIN_FULL_FORM_HEIGHT) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="alert-circle-outline"
      label={t('form.showMissing')}
      onPress={onPress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { width: '100%', marginVertical: -Spacing.sm },
});
