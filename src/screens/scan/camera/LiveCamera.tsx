import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { useScreenAwake } from '../../../components/display';
import { IconButton } from '../../../components/kit';
import type { Size } from '../../../data/types';
import type { ScannedCode, ScanStep } from '../../../engine/scan';
import { services } from '../../../services';
import { withStill, type Still } from '../../../services/scanning/stills';
import { t } from '../../../services/words';
import { space } from '../../../theme';
import { framingFor, Guide } from './Guide';
import { useSightings, type CodesHandler } from './useSightings';

export interface Lens {
  /** Lends `work` a picture of what is inside the guide. Null when the camera can't take one. */
  capture<T>(work: (still: Still) => Promise<T>): Promise<T | null>;
  /** Reads the last card again, though it has not left the view. */
  lookAgain(): void;
}

export interface LiveCameraProps {
  subject: ScanStep;
  view: Size;
  /** Null while cards should pass unnoticed. */
  onCodes: CodesHandler | null;
  onCameraFailure: () => void;
  onDecoderFailure: () => void;
  ref?: Ref<Lens>;
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Android's `data` is shortened for display, and is the word "null" for a code that holds no text. */
function codeIn({ raw, data }: BarcodeScanningResult): ScannedCode {
  return { text: raw ?? data, shortText: data === 'null' ? undefined : data };
}

/** iOS crops its picture to the preview. Android's is upright when the screen is. */
function unturnedPicture(view: Size): Size | undefined {
  return Platform.select({ ios: view, android: Dimensions.get('screen') });
}

export function LiveCamera({
  subject,
  view,
  onCodes,
  onCameraFailure,
  onDecoderFailure,
  ref,
}: LiveCameraProps): ReactElement {
  const { CodeDecoder, scratchPictures } = services();
  const camera = useRef<CameraView>(null);
  const [torch, setTorch] = useState(false);
  // Asked too early, Android never answers.
  const [ready, setReady] = useState(false);
  const { report, lookAgain } = useSightings(onCodes);

  const capture: Lens['capture'] = async (work) =>
    ready && camera.current
      ? withStill(
          camera.current,
          { ...framingFor(subject, view), unturned: unturnedPicture(view) },
          scratchPictures,
          work,
        )
      : null;
  useImperativeHandle(ref, () => ({ capture, lookAgain }));
  useScreenAwake();

  return (
    <>
      {/* It is slow to load, and has nothing to read until there is a picture. */}
      {ready && (
        <CodeDecoder
          active={subject === 'card'}
          takeStill={() => capture(async ({ base64 }) => base64)}
          onCode={(text) => report({ text }, 'still')}
          onFailure={onDecoderFailure}
        />
      )}
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        // A full-size picture takes seconds to process.
        pictureSize="1920x1080"
        animateShutter={false}
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        // Always on, since Android restarts the camera whenever this comes or goes.
        onBarcodeScanned={(result) => report(codeIn(result), 'live')}
        onCameraReady={() => setReady(true)}
        onMountError={onCameraFailure}
      />
      <Guide subject={subject} view={view} />
      <IconButton
        icon="flashlight"
        label={t(torch ? 'scan.camera.lightOff' : 'scan.camera.lightOn')}
        active={torch}
        onPress={() => setTorch(!torch)}
        style={styles.torch}
      />
    </>
  );
}

const styles = StyleSheet.create({ torch: { position: 'absolute', right: space.sm, bottom: space.sm } });
