import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/common/showToast';
import { signOut } from '../store/account/signOutThunks';
import { useAppDispatch } from './useAppDispatch';

interface SignOut {
  isSigningOut: boolean;
  startSignOut: () => Promise<void>;
}

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function startSignOut(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut()).catch(() => showErrorToast(t('account.signOut.failed')));
    setIsSigningOut(false);
  }

  return { isSigningOut, startSignOut };
}
