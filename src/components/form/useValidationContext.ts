import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import type { ValidationContext } from '../../domain/forms/fieldSchemas';
import { useServices } from '../../hooks/useServices';

export function useValidationContext(): ValidationContext {
  const { t } = useTranslation();
  const { device } = useServices();
  return useMemo(() => ({ t, timeZone: deviceTimeZone, getNow: device.getNow }), [t, device]);
}
