import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { useForeground } from '../../../components/display';
import { useWhenIdle } from '../../../components/kit';
import { services } from '../../../services';

export interface CameraAccess {
  /** A browser reports a missing camera as a refusal, so the two are one state. */
  state: 'asking' | 'granted' | 'unavailable';
  reportFailure: () => void;
}

const useWasGranted = create(() => false);

function remember<Answer extends { granted: boolean }>(answer: Answer): Answer {
  useWasGranted.setState(answer.granted);
  return answer;
}

/** Looks up the standing answer, which asks nobody, so that a camera can start in its screen's first frame. */
export function useKnownCameraAccess(): void {
  const [, , refresh] = useCameraPermissions({ get: false });
  useWhenIdle(() => refresh().then(remember, () => undefined));
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, refresh] = useCameraPermissions({ get: false });
  const [asked, setAsked] = useState(false);
  const [failed, setFailed] = useState(false);
  const wasGranted = useWasGranted();
  const foreground = useForeground();
  const unavailable = failed || (asked && !permission?.granted);

  // Asking takes time even when the answer is known.
  useEffect(() => {
    void refresh()
      .then((known) => (known.granted ? known : request()))
      .then(remember)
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

  const answered = (permission?.granted ?? wasGranted) ? 'granted' : 'asking';
  return { state: unavailable ? 'unavailable' : answered, reportFailure: () => setFailed(true) };
}
