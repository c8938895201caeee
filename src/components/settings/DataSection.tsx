import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, RowGroup, Section } from '../common';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('transfer.title')}>
      <RowGroup>
        <ActionRow
          icon="tray-arrow-up"
          tone="green"
          title={t('transfer.export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <ActionRow
          icon="tray-arrow-down"
          tone="green"
          title={t('transfer.import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </Section>
  );
}
