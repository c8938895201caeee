import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccountState } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/device/networkSlice';
import { Banner } from '../common';

const APPEARANCES = {
  sessionExpired: { tone: 'primary', icon: 'clock-outline' },
  accountDeleted: { tone: 'green', icon: 'check-circle-outline' },
  storageFailed: { tone: 'orange', icon: 'alert-circle-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
} as const;

/** Says that the phone is offline, or why there is no session. */
export function NoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const notice = useAppSelector(state =>
    selectIsOnline(state) ? selectAccountState(state).notice : 'offline',
  );
  const message = notice ? t(`auth.notices.${notice}`) : '';
  useAnnouncement(message);

  return notice && <Banner {...APPEARANCES[notice]} message={message} />;
}
