import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForeground } from '../../../components/display';
import { services } from '../../../services';

export interface CameraAccess {
  /** A browser reports a missing camera as a refusal, so the two are one state. */
  state: 'asking' | 'granted' | 'unavailable';
  reportFailure: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, refresh] = useCameraPermissions({ get: false });
  const [asked, setAsked] = useState(false);
  const [failed, setFailed] = useState(false);
  const foreground = useForeground();
  const unavailable = failed || (asked && !permission?.granted);

  // Asking takes time even when the answer is known.
  useEffect(() => {
    void refresh()
      .then((known) => (known.granted ? known : request()))
      .finally(() => setAsked(true));
  }, [refresh, request]);

  useEffect(() => services().scratchPictures.discardAll(), []);

  // The moderator may be coming back from the system's settings.
  const askAgain = useEffectEvent(() => {
    if (unavailable) void refresh().then(() => setFailed(false));
  });
  useEffect(() => {
    if (foreground) askAgain();
  }, [foreground]);

  const answered = permission?.granted ? 'granted' : 'asking';
  return { state: unavailable ? 'unavailable' : answered, reportFailure: () => setFailed(true) };
}
