import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, EmptyState, ScreenHeader, ScrollScreen } from '../components/common';
import { ListPlaceholder } from '../components/list/ListPlaceholder';
import { ExportContents } from '../components/transfer/ExportContents';
import { FormatPicker } from '../components/transfer/FormatPicker';
import { Spacing } from '../constants/theme';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectIsOnline } from '../store/device/networkSlice';
import { selectItems } from '../store/items/itemSelectors';
import { exportData, type ExportFormat } from '../store/transfer/exportData';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectItems);
  const isOnline = useAppSelector(selectIsOnline);
  const [format, setFormat] = useState<ExportFormat>('json');
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const needsConnection = format === 'json' && !isOnline;
  const header = <ScreenHeader title={t('transfer.export.title')} />;

  async function startExport(): Promise<void> {
    setStatus('busy');
    try {
      await dispatch(exportData(format));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  if (items.length === 0) {
    return (
      <ScrollScreen header={header}>
        <ListPlaceholder>
          <EmptyState
            icon="tray-arrow-up"
            title={t('transfer.export.empty.title')}
            message={t('transfer.export.empty.message')}
          />
        </ListPlaceholder>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <View style={styles.footer}>
          {needsConnection && (
            <Banner
              tone="neutral"
              icon="cloud-off-outline"
              message={t('transfer.export.offline')}
            />
          )}
          {status === 'failed' && !needsConnection && (
            <Banner tone="red" message={t('transfer.export.failed')} />
          )}
          <Button
            icon="tray-arrow-up"
            label={t(
              status === 'busy' ? 'transfer.export.progress' : `transfer.export.${format}.action`,
            )}
            isBusy={status === 'busy'}
            isDisabled={needsConnection}
            onPress={startExport}
          />
        </View>
      }
    >
      <FormatPicker value={format} onChange={setFormat} />
      <ExportContents items={items} hasHistory={format === 'json'} />
      <Banner tone="primary" icon="information-outline" message={t('transfer.export.photoNote')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: Spacing.md },
});
