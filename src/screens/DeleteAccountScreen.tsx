import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DeletionBanner } from '../components/auth/DeletionBanner';
import { DeletionSummary } from '../components/auth/DeletionSummary';
import { Button, ScreenHeader, ScrollScreen, TextField } from '../components/common';
import { Spacing } from '../constants/theme';
import { matchesConfirmationWord } from '../domain/account/matchesConfirmationWord';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectAccountState } from '../store/account/accountSlice';
import { deleteAccount } from '../store/account/deletionThunks';
import { selectIsOnline } from '../store/device/networkSlice';
import type { RootScreenProps } from '../types/navigation';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { isDeleting } = useAppSelector(selectAccountState);
  const [typedText, setTypedText] = useState('');
  const word = t('account.deletion.word');

  function confirmDeletion(): void {
    Keyboard.dismiss();
    dispatch(deleteAccount());
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        <View style={styles.footer}>
          <DeletionBanner />
          <Button
            variant="danger"
            label={t(isDeleting ? 'account.deletion.progress' : 'account.deletion.confirm')}
            isDisabled={!isOnline || !matchesConfirmationWord(typedText, word)}
            isBusy={isDeleting}
            onPress={confirmDeletion}
          />
        </View>
      }
    >
      <DeletionSummary />
      <Button
        variant="outline"
        icon="tray-arrow-up"
        label={t('account.deletion.exportFirst')}
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('Export')}
      />
      <TextField
        label={t('account.deletion.wordLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        readOnly={isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: Spacing.md },
});
