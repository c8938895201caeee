import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Sizes } from '../../constants/theme';
import { getHistoryEntries } from '../../domain/history/completionIntervals';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../store/device/networkSlice';
import { selectHistory } from '../../store/history/historySelectors';
import { loadCompletions, loadMoreCompletions } from '../../store/history/historyThunks';
import { Banner, Button, RowContent, RowGroup, Section } from '../common';
import { HistoryRow } from './HistoryRow';
import { LoadingBlocks } from './LoadingBlocks';

const ROW_HEIGHTS = [Sizes.control, Sizes.control];

interface HistorySectionProps {
  reminderId: string;
  isHiddenWhenEmpty: boolean;
}

export function HistorySection({ reminderId, isHiddenWhenEmpty }: HistorySectionProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { completions, status, hasMore } = useAppSelector(state =>
    selectHistory(state, reminderId),
  );
  const isEmpty = completions.length === 0;
  const title = t('detail.history.title');

  useEffect(() => {
    dispatch(loadCompletions(reminderId));
  }, [dispatch, reminderId]);

  if (isHiddenWhenEmpty && isEmpty && status !== 'error') {
    return null;
  }
  return (
    <Section title={isEmpty ? title : `${title} · ${completions.length}${hasMore ? '+' : ''}`}>
      {!isEmpty && (
        <RowGroup>
          {getHistoryEntries(completions).map(entry => (
            <HistoryRow key={entry.completion.id} {...entry} />
          ))}
        </RowGroup>
      )}
      {isEmpty && status === 'loading' && <LoadingBlocks heights={ROW_HEIGHTS} />}
      {isEmpty && status === 'ready' && (
        <RowGroup>
          <RowContent
            icon="history"
            tone="neutral"
            title={t('detail.history.emptyTitle')}
            subtitle={t('detail.history.emptyMessage')}
          />
        </RowGroup>
      )}
      {status === 'error' && !isOnline && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('detail.history.offline')} />
      )}
      {status === 'error' && isOnline && (
        <Banner
          tone="red"
          message={t('detail.history.loadFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(loadCompletions(reminderId)),
          }}
        />
      )}
      {status !== 'error' && hasMore && (
        <Button
          variant="text"
          label={t('detail.history.loadMore')}
          isBusy={status === 'loading'}
          onPress={() => dispatch(loadMoreCompletions(reminderId))}
        />
      )}
    </Section>
  );
}
