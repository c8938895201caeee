import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectListStatus } from '../../store/items/itemSelectors';
import { retrySync } from '../../store/sync/retrySync';
import { EmptyState } from '../common';
import { ListSkeleton } from './ListSkeleton';

/** The content of a list without rows: its skeleton, its load error, or else `children`. */
export function ListPlaceholder({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listStatus = useAppSelector(selectListStatus);

  switch (listStatus) {
    case 'loading':
      return <ListSkeleton />;
    case 'error':
      return (
        <EmptyState
          icon="cloud-alert-outline"
          tone="orange"
          title={t('home.loadError.title')}
          message={t('home.loadError.message')}
          action={{ label: t('common.retry'), onPress: () => dispatch(retrySync()) }}
        />
      );
    case 'ready':
      return children;
  }
}
