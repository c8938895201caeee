import { type ReactNode, type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../store/device/networkSlice';
import { entryTextChanged, selectEntryText } from '../../store/entry/entrySlice';
import { ConsentSheet } from './ConsentSheet';
import { EntryInput } from './EntryInput';
import { EntryMessage } from './EntryMessage';
import { useEntrySubmission } from './useEntrySubmission';

interface EntryFieldProps {
  inputRef: Ref<TextInput>;
  /** Must be stable. Shared text can arrive while the field is scrolled out of view. */
  scrollIntoView: () => void;
}

/** Free-text entry. The text stays in the field until a form saves it. */
export function EntryField({ inputRef, scrollIntoView }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectEntryText);
  const isOnline = useAppSelector(selectIsOnline);
  const trimmedText = text.trim();
  const submission = useEntrySubmission(trimmedText);
  const isParsing = submission.status === 'parsing';

  useEffect(() => {
    if (text !== '') {
      scrollIntoView();
    }
  }, [scrollIntoView, text]);

  function getHint(): string | undefined {
    if (isParsing) {
      return t('home.entry.reading');
    }
    // An empty field gives this explanation as its placeholder.
    return isOnline || text === '' ? undefined : t('home.entry.offline');
  }

  return (
    <View>
      <EntryInput
        ref={inputRef}
        text={text}
        isOnline={isOnline}
        isBusy={isParsing}
        onChangeText={newText => dispatch(entryTextChanged(newText))}
        onSubmit={() => {
          Keyboard.dismiss();
          submission.submitText();
        }}
      />
      <EntryMessage
        textLength={trimmedText.length}
        error={isOnline ? submission.error : null}
        hint={getHint()}
      />
      <ConsentSheet
        isVisible={submission.status === 'askingConsent'}
        onAccept={submission.acceptConsent}
        onDecline={submission.declineConsent}
        onClose={submission.dismissConsent}
      />
    </View>
  );
}
