import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { CameraStatus } from '../../../types/camera';

/**
 * Requests camera access on mount, and reads it again when the user returns from the system
 * settings. Returns null until the first answer.
 */
export function useCameraStatus(): CameraStatus | null {
  const { camera, device } = useServices();
  const [status, setStatus] = useState<CameraStatus | null>(null);

  useEffect(() => {
    // Android rejects the device query on a phone whose camera service cannot start.
    const showStatus = (request: Promise<CameraStatus>): Promise<void> =>
      request.then(setStatus, () => setStatus({ access: 'noCamera' }));
    showStatus(camera.requestAccess());
    return device.onForeground(() => showStatus(camera.getStatus()));
  }, [camera, device]);

  return status;
}
