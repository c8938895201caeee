import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

interface MoreOptionsProps {
  hasValues: boolean;
  children: ReactNode;
}

/** Reveals a form's extra fields. It never collapses, so it hides no value and no error. */
export function MoreOptions({ hasValues, children }: MoreOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(hasValues);
  if (hasValues && !isOpen) {
    setIsOpen(true);
  }

  return isOpen ? (
    children
  ) : (
    <Button
      variant="text"
      icon="chevron-down"
      label={t('form.moreOptions')}
      onPress={() => setIsOpen(true)}
    />
  );
}
