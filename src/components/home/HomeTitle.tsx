import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { selectListStatus } from '../../store/items/itemSelectors';
import { selectHasItems, selectUrgentCount } from '../../store/list/listSelectors';
import { ScreenTitle } from '../common';

export function HomeTitle(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const listStatus = useAppSelector(selectListStatus);
  const hasItems = useAppSelector(selectHasItems);
  const count = useAppSelector(selectUrgentCount);

  function getTitle(): string {
    if (hasItems) {
      return count > 0 ? t('home.title.urgent', { count }) : t('home.title.allClear');
    }
    return listStatus === 'ready' ? t('home.title.welcome') : t('common.tabs.home');
  }

  return <ScreenTitle caption={formatDate(today, 'weekday', language)} title={getTitle()} />;
}
