import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ScreenHeader, ScrollScreen } from '../components/common';
import { ListPlaceholder } from '../components/list/ListPlaceholder';
import { ImportPreview } from '../components/transfer/ImportPreview';
import { ImportStep } from '../components/transfer/ImportStep';
import { useImport } from '../components/transfer/useImport';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectListStatus } from '../store/items/itemSelectors';
import type { RootScreenProps } from '../types/navigation';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { state, pickFile, changeNotation, confirmImport, cancelImport } = useImport();
  // Without the list, the preview could not tell which items the account already has.
  const isListReady = useAppSelector(selectListStatus) === 'ready';

  function renderFooter(): ReactNode {
    if (!isListReady || state.step === 'reading' || state.step === 'saving') {
      return null;
    }
    if (state.step === 'done') {
      return (
        <Button
          label={t('transfer.import.showList')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          style={styles.button}
        />
      );
    }
    return (
      <Button
        icon="folder-open-outline"
        label={t(`transfer.import.${state.step === 'failed' ? 'chooseAnother' : 'chooseFile'}`)}
        isBusy={state.step === 'picking'}
        onPress={pickFile}
        style={styles.button}
      />
    );
  }

  if (state.step === 'preview') {
    return (
      <ImportPreview
        fileName={state.fileName}
        plan={state.plan}
        onChangeNotation={notation => changeNotation(state, notation)}
        onConfirm={() => confirmImport(state)}
        onPickFile={pickFile}
        onCancel={cancelImport}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('transfer.import.title')} />}
      footer={renderFooter()}
    >
      <ListPlaceholder>
        <ImportStep state={state} />
      </ListPlaceholder>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
