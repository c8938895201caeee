import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, THEME_PREFERENCES } from '../../domain/settings/settings';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveChange } from '../../hooks/useSaveChange';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { updateSettings } from '../../store/settings/settingsThunks';
import type { Choice } from '../../types/choice';
import { RowGroup, Section } from '../common';
import { ChoiceRow } from './ChoiceRow';

/** Each language is named in itself, so that a user can find it from the other one. */
const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'sr', label: 'Srpski' },
  { value: 'en', label: 'English' },
];

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const settings = useAppSelector(selectSettings);
  const currentLanguage = useLanguage();

  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <ChoiceRow
          icon="theme-light-dark"
          label={t('settings.theme.title')}
          choices={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={theme => saveChange(updateSettings({ theme }))}
        />
        <ChoiceRow
          icon="translate"
          label={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          value={currentLanguage}
          onChange={language => saveChange(updateSettings({ language, isLanguageChosen: true }))}
        />
      </RowGroup>
    </Section>
  );
}
