import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner } from '../common';
import type { FormTarget } from './useFormExit';

/** Says where the form's values came from, or that its item was deleted. */
export function FormBanner({ type, source, isDeleted }: FormTarget): ReactNode {
  const { t } = useTranslation();
  if (isDeleted) {
    return <Banner tone="red" message={t(`form.${type}.deleted`)} />;
  }
  if (source?.mode === 'text' && source.hasParseFailed) {
    return <Banner tone="orange" message={t('form.parseFailed')} />;
  }
  if (source?.mode !== 'review') {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="creation"
      message={t('form.sourceText', { text: source.draft.sourceText })}
    >
      <AppText variant="smallStrong" color="primary">
        {t('form.notSavedYet')}
      </AppText>
    </Banner>
  );
}
