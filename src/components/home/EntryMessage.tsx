import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import {
  MAX_DRAFT_TEXT_LENGTH,
  MAX_DRAFTS_PER_MINUTE,
  MIN_DRAFT_TEXT_LENGTH,
} from '../../domain/drafts/draft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common';
import type { EntryError } from './useEntrySubmission';

const MIN_COUNTED_LENGTH = MAX_DRAFT_TEXT_LENGTH - 100;

const LIMITS_BY_ERROR: Record<EntryError, number> = {
  tooShort: MIN_DRAFT_TEXT_LENGTH,
  tooLong: MAX_DRAFT_TEXT_LENGTH,
  rateLimited: MAX_DRAFTS_PER_MINUTE,
};

interface EntryMessageProps {
  textLength: number;
  error: EntryError | null;
  /** Shown when there is no `error`. */
  hint?: string;
}

/** The line under the free-text field: an error or a hint, and a counter near the length limit. */
export function EntryMessage({ textLength, error, hint }: EntryMessageProps): ReactNode {
  const { t } = useTranslation();
  const message = error ? t(`home.entry.${error}`, { limit: LIMITS_BY_ERROR[error] }) : hint;
  const color = error ? 'red' : 'textSecondary';
  const hasCounter = textLength >= MIN_COUNTED_LENGTH;
  useAnnouncement(message);

  if (!message && !hasCounter) {
    return null;
  }
  return (
    <View style={styles.line}>
      <AppText
        role={error ? 'alert' : undefined}
        variant="captionStrong"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
      {hasCounter && (
        <AppText variant="caption" color={color}>
          {textLength}/{MAX_DRAFT_TEXT_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: Spacing.md,
    paddingHorizontal: Spacing.xs,
    paddingTop: Spacing.sm,
  },
  message: { flex: 1 },
});
