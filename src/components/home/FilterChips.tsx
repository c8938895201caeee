import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_FILTERS } from '../../domain/list/filterSummaries';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { filterChanged, selectFilter } from '../../store/list/listSlice';
import { ChipGroup } from '../common';

export function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  return (
    <ChipGroup
      label={t('home.filters.label')}
      choices={LIST_FILTERS.map(value => ({ value, label: t(`home.filters.${value}`) }))}
      value={filter}
      onChange={value => dispatch(filterChanged(value))}
    />
  );
}
