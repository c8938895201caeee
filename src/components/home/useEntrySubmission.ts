import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_DRAFT_TEXT_LENGTH, MIN_DRAFT_TEXT_LENGTH } from '../../domain/drafts/draft';
import { DraftRateLimitError } from '../../domain/drafts/DraftRateLimitError';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSaveChange } from '../../hooks/useSaveChange';
import { requestDraft } from '../../store/entry/requestDraft';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { updateSettings } from '../../store/settings/settingsThunks';

export type EntryError = 'tooShort' | 'tooLong' | 'rateLimited';

interface EntrySubmission {
  status: 'idle' | 'askingConsent' | 'parsing';
  error: EntryError | null;
  submitText(): void;
  acceptConsent(): Promise<void>;
  declineConsent(): void;
  dismissConsent(): void;
}

/** Takes the trimmed free `text` through validation, consent and `parseDraft` to a form. */
export function useEntrySubmission(text: string): EntrySubmission {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const hasConsent = useAppSelector(state => selectSettings(state).aiConsent);
  const [status, setStatus] = useState<EntrySubmission['status']>('idle');
  const [rejection, setRejection] = useState<{ text: string; error: EntryError } | null>(null);
  const isTooLong = text.length > MAX_DRAFT_TEXT_LENGTH;

  if (rejection && rejection.text !== text) {
    setRejection(null);
  }

  // A reply opens no form after the user has left Home; the field still has the text.
  async function parseText(): Promise<void> {
    setRejection(null);
    setStatus('parsing');
    try {
      const draft = await dispatch(requestDraft(text));
      if (navigation.isFocused()) {
        const routeName = draft.type === 'reminder' ? 'ReminderForm' : 'WarrantyForm';
        navigation.navigate(routeName, { mode: 'review', draft });
      }
    } catch (error) {
      if (error instanceof DraftRateLimitError) {
        setRejection({ text, error: 'rateLimited' });
      } else if (navigation.isFocused()) {
        navigation.navigate('ReminderForm', { mode: 'text', text, hasParseFailed: true });
      }
    } finally {
      setStatus('idle');
    }
  }

  return {
    status,
    error: isTooLong ? 'tooLong' : (rejection?.error ?? null),
    submitText() {
      if (isTooLong || status !== 'idle') {
        return;
      }
      if (text.length < MIN_DRAFT_TEXT_LENGTH) {
        setRejection({ text, error: 'tooShort' });
      } else if (hasConsent) {
        parseText();
      } else {
        setStatus('askingConsent');
      }
    },
    async acceptConsent() {
      await Promise.all([saveChange(updateSettings({ aiConsent: true })), parseText()]);
    },
    declineConsent() {
      setStatus('idle');
      navigation.navigate('ReminderForm', { mode: 'text', text, hasParseFailed: false });
    },
    dismissConsent: () => setStatus('idle'),
  };
}
