import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_IMPORT_MEGABYTES } from '../../domain/transfer/limits';
import { Banner, EmptyState, RowContent, RowGroup, Section } from '../common';

const SOURCES = [
  { source: 'ownExport', icon: 'backup-restore' },
  { source: 'spreadsheet', icon: 'table' },
  { source: 'otherApps', icon: 'swap-horizontal' },
] as const;

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        title={t('transfer.import.introTitle')}
        message={t('transfer.import.introMessage')}
      />
      <Section title={t('transfer.import.formats')}>
        <RowGroup>
          {SOURCES.map(({ source, icon }) => (
            <RowContent
              key={source}
              icon={icon}
              title={t(`transfer.import.${source}.title`)}
              subtitle={t(`transfer.import.${source}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      {/* The only focusable element, which lets a hardware keyboard scroll to the end. */}
      <View tabIndex={0}>
        <Banner
          tone="primary"
          icon="information-outline"
          message={t('transfer.import.columns', { limit: MAX_IMPORT_MEGABYTES })}
        />
      </View>
    </>
  );
}
