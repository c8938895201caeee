import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SectionHeader } from '../../domain/list/listRows';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUrgentDays } from '../../store/list/listSelectors';
import { Section } from '../common';

export function SectionHeaderRow({ sectionId, itemCount }: SectionHeader): ReactNode {
  const { t } = useTranslation();
  const urgentDays = useAppSelector(selectUrgentDays);
  const titleKey = sectionId === 'upcoming' && urgentDays === 1 ? 'untilTomorrow' : sectionId;
  const title = t(`home.sections.${titleKey}`, { count: urgentDays });
  return <Section title={`${title} · ${itemCount}`} />;
}
