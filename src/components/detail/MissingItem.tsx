import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectListStatus } from '../../store/items/itemSelectors';
import { retrySync } from '../../store/sync/retrySync';
import { EmptyState } from '../common';
import { LoadingBlocks } from './LoadingBlocks';

const CARD_HEIGHTS = [148, 156, 64];

/** The loading, error or not-found state of an item that is absent from the store. */
export function MissingItem(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listStatus = useAppSelector(selectListStatus);

  if (listStatus === 'loading') {
    return <LoadingBlocks heights={CARD_HEIGHTS} />;
  }
  if (listStatus === 'error') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('detail.loadFailed.title')}
        message={t('detail.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: () => dispatch(retrySync()) }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-search-outline"
      tone="neutral"
      title={t('detail.notFound.title')}
      message={t('detail.notFound.message')}
      action={{
        label: t('detail.notFound.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
      }}
    />
  );
}
