import { deviceTimeZone } from '../../domain/dates/timeZone';
import type { DefaultsContext } from '../../domain/forms/scheduleValues';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectNow } from '../../store/device/clockSlice';
import { selectSettings } from '../../store/settings/settingsSelectors';

export function useDefaultsContext(): DefaultsContext {
  const now = useAppSelector(selectNow);
  const { notifyHour } = useAppSelector(selectSettings);
  return { now, notifyHour, timeZone: deviceTimeZone };
}
