import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForeground } from '../../../components/display';
import { Appear, Icon, Notice, Row, Text, useSize } from '../../../components/kit';
import { t } from '../../../services/words';
import { colors, maxTextScale, radius, space } from '../../../theme';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';
import type { CameraAccess } from './useCameraAccess';

interface Props extends Pick<LiveCameraProps, 'subject' | 'onCodes' | 'ref'> {
  access: CameraAccess;
  /** What was last taken. */
  confirmation: string | null;
}

/** A narrow phone is a short one too, and needs the room for what is under the picture. */
const NARROW_WIDTH = 360;

export function Viewfinder({ access, confirmation, ...camera }: Props): ReactElement {
  const focused = useIsFocused();
  // iOS stops the camera in the background, and crashes if a stopped camera is asked for a picture.
  const foreground = useForeground();
  const [view, measured] = useSize();
  const [decoderFailed, setDecoderFailed] = useState(false);
  const onDecoderFailure = useCallback(() => setDecoderFailed(true), []);
  return (
    <>
      <View style={styles.rim}>
        <View {...measured} style={[styles.window, view && view.width < NARROW_WIDTH && styles.low]}>
          {view && focused && foreground && access.state === 'granted' ? (
            <LiveCamera
              {...camera}
              view={view}
              onCameraFailure={access.reportFailure}
              onDecoderFailure={onDecoderFailure}
            />
          ) : (
            <Icon name="camera-outline" size={48} color={colors.secretLine} />
          )}
          <View aria-live="polite" style={styles.corner}>
            {confirmation !== null && <Confirmation key={confirmation} text={confirmation} />}
          </View>
        </View>
      </View>
      {decoderFailed && <Notice text={t('scan.camera.noDecoder')} />}
    </>
  );
}

function Confirmation({ text }: { text: string }): ReactElement {
  return (
    <Appear motion="pop">
      <Row gap={space.xs} style={styles.confirmation}>
        <Icon name="check-bold" size={16} color={colors.ink} />
        <Text
          variant="label"
          color={colors.ink}
          maxFontSizeMultiplier={maxTextScale.title}
          style={styles.words}
        >
          {text}
        </Text>
      </Row>
    </Appear>
  );
}

const styles = StyleSheet.create({
  rim: {
    borderWidth: 2,
    borderColor: colors.rimBright,
    borderRadius: radius.xxl,
    boxShadow: '0 0 24px rgba(255,170,60,0.18)',
  },
  window: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xxl - 2,
    backgroundColor: colors.abyss,
  },
  low: { aspectRatio: 5 / 3 },
  corner: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, alignItems: 'flex-start' },
  confirmation: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.green,
  },
  words: { flexShrink: 1 },
});
