import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { signOut } from '../../store/account/signOutThunks';
import { showErrorToast } from '../common/showToast';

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
