import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, ScrollScreen } from '../components/common';
import { AccountCard } from '../components/settings/AccountCard';
import { AccountSection } from '../components/settings/AccountSection';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { DataSection } from '../components/settings/DataSection';
import { NotificationSection } from '../components/settings/NotificationSection';
import { PrivacySection } from '../components/settings/PrivacySection';
import { UrgentWindowSection } from '../components/settings/UrgentWindowSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ScreenTitle title={t('common.tabs.settings')} />
      <AccountCard />
      <UrgentWindowSection />
      <NotificationSection />
      <AppearanceSection />
      <DataSection />
      <PrivacySection />
      <AccountSection />
    </ScrollScreen>
  );
}
