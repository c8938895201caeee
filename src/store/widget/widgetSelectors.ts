import { getWidgetTimeline } from '../../domain/widget/getWidgetTimeline';
import type { WidgetTimeline } from '../../domain/widget/widgetEntry';
import { formatStatusLabel } from '../../i18n/formatStatusLabel';
import { getI18n } from '../../i18n/getI18n';
import { selectListStatus } from '../items/itemSelectors';
import { selectStatusContext, selectSummariesByUrgency } from '../list/listSelectors';
import { selectUserId } from '../session/sessionSlice';
import { selectLanguage } from '../settings/settingsSelectors';
import type { RootState } from '../types';

/** The message of a widget without rows. It claims that nothing is due only for a loaded list. */
export function selectEmptyMessageKey(state: RootState): 'signedOut' | 'openApp' | 'empty' {
  if (selectUserId(state) === null) {
    return 'signedOut';
  }
  return selectListStatus(state) === 'ready' ? 'empty' : 'openApp';
}

export function selectWidgetTimeline(state: RootState): WidgetTimeline {
  const language = selectLanguage(state);
  const context = selectStatusContext(state);
  const { t } = getI18n(language);
  return getWidgetTimeline(selectSummariesByUrgency(state), {
    ...context,
    addLabel: t('home.entry.placeholder'),
    emptyMessage: t(`widget.${selectEmptyMessageKey(state)}`),
    outdatedMessage: t('widget.openApp'),
    formatStatus: summary => formatStatusLabel(summary, { language, timeZone: context.timeZone }),
  });
}
