import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { services } from '../../../services';

export interface CameraAccess {
  /** A browser reports a missing camera as a refusal, so the two are one state. */
  state: 'asking' | 'granted' | 'unavailable';
  reportFailure: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, , refresh] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  const unavailable = failed || permission?.granted === false;

  useEffect(() => services().scratchPictures.discardAll(), []);

  // The moderator may be coming back from the system's settings.
  useEffect(() => {
    if (!unavailable) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refresh().then(() => setFailed(false));
    });
    return () => subscription.remove();
  }, [unavailable, refresh]);

  const answered = permission ? 'granted' : 'asking';
  return { state: unavailable ? 'unavailable' : answered, reportFailure: () => setFailed(true) };
}
