import type { Language } from '../domain/settings/settings';
import { selectLanguage } from '../store/settings/settingsSelectors';
import { useAppSelector } from './useAppSelector';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
