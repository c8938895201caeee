import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSaveChange } from '../../hooks/useSaveChange';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { updateSettings } from '../../store/settings/settingsThunks';
import { RowGroup, Section, SwitchRow } from '../common';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const settings = useAppSelector(selectSettings);

  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        <SwitchRow
          icon="creation"
          title={t('settings.privacy.aiConsent')}
          subtitle={t('settings.privacy.aiConsentExplanation')}
          isOn={settings.aiConsent}
          onChange={aiConsent => saveChange(updateSettings({ aiConsent }))}
        />
      </RowGroup>
    </Section>
  );
}
