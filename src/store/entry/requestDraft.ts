import moment from 'moment';
import type { AiDraft } from '../../domain/drafts/draft';
import { selectLanguage } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';

/** Sends `text` to `parseDraft` and returns the draft to review. Rejects as `DraftApi` does. */
export function requestDraft(text: string): AppThunk<Promise<AiDraft>> {
  return async (_dispatch, getState, { device, draftApi }) => {
    const language = selectLanguage(getState());
    const deviceDate = moment(device.getNow()).format();
    const draft = await draftApi.parseDraft({ text, language, deviceDate });
    return { ...draft, sourceText: text, language };
  };
}
