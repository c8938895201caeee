import type { EmailPurpose } from '../../types/account';
import { selectUserId } from '../session/sessionSlice';
import { restoreSession } from '../session/sessionThunks';
import { selectLanguage } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';
import { emailLinkOpened } from './accountSlice';

/** The address stays out of the link, so that a link alone cannot sign anyone in. */
const LINK_EMAIL_KEY = 'account/v1/linkEmail';

export function sendAuthEmail(purpose: EmailPurpose, email: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { auth, storage }) => {
    await auth.sendEmail(purpose, email, selectLanguage(getState()));
    if (purpose === 'signInLink') {
      await storage.setItem(LINK_EMAIL_KEY, email);
    }
  };
}

export function removeLinkEmail(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) => storage.removeItem(LINK_EMAIL_KEY);
}

/** Passes `url` to the sign-in screens if it is an emailed link and there is no session. */
export function handleOpenedUrl(url: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth, storage }) => {
    if (!auth.isEmailLink(url)) {
      return;
    }
    await dispatch(restoreSession());
    const email = await storage.getItem(LINK_EMAIL_KEY);
    if (selectUserId(getState()) === null) {
      dispatch(emailLinkOpened({ url, email }));
    }
  };
}
