import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListFilter } from '../../domain/list/filterSummaries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  filterChanged,
  searchQueryChanged,
  selectFilter,
  selectSearchQuery,
} from '../../store/list/listSlice';
import { EmptyState, type IconName } from '../common';

const ICONS_BY_FILTER: Record<ListFilter, IconName> = {
  all: 'check-all',
  reminders: 'bell-outline',
  warranties: 'shield-check-outline',
  urgent: 'clock-check-outline',
  expired: 'shield-check-outline',
  done: 'check-circle-outline',
};

/** Explains why the search or the filter leaves no row. */
export function NoResults(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const isSearching = useAppSelector(state => selectSearchQuery(state).trim() !== '');
  const title = t(isSearching ? 'home.noResults.title' : `home.emptyFilter.${filter}.title`);
  // A screen reader's focus stays on the search field or the chip.
  useAnnouncement(title);

  if (!isSearching) {
    return (
      <EmptyState
        icon={ICONS_BY_FILTER[filter]}
        title={title}
        message={t(`home.emptyFilter.${filter}.message`)}
      />
    );
  }
  const { message, ...action } =
    filter === 'all'
      ? {
          message: t('home.noResults.message'),
          label: t('home.noResults.showAll'),
          onPress: () => dispatch(searchQueryChanged('')),
        }
      : {
          message: t('home.noResults.filteredMessage', { filter: t(`home.filters.${filter}`) }),
          label: t('home.noResults.searchAll'),
          onPress: () => dispatch(filterChanged('all')),
        };
  return (
    <EmptyState icon="magnify" tone="neutral" title={title} message={message} action={action} />
  );
}
