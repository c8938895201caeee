import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../common';

interface ConsentSheetProps {
  isVisible: boolean;
  onAccept: () => void;
  onDecline: () => void;
  onClose: () => void;
}

/** Asks before the first free text leaves the phone. */
export function ConsentSheet(props: ConsentSheetProps): ReactNode {
  const { isVisible, onAccept, onDecline, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('home.consent.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('home.consent.message')}</AppText>
      <Button icon="creation" label={t('home.consent.accept')} onPress={onAccept} />
      <Button variant="secondary" label={t('home.consent.decline')} onPress={onDecline} />
    </Sheet>
  );
}
