import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';

/** Requests camera access, and notices a grant made in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const [status, setStatus] = useState(() => camera.getPermissionStatus());

  useEffect(() => {
    if (camera.getPermissionStatus() === 'undetermined') void camera.requestPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', () => {
      if (camera.getPermissionStatus() === 'granted') setStatus('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  return status;
}
