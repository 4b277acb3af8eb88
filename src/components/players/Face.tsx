import { Image } from 'expo-image';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { initialOf, isNameless, seatName } from '../../engine/names';
import { locatePhoto, usePhotoUris } from '../../stores/photos';
import { colors, fonts, radius } from '../../theme';

function usePhotoUri(id: string): string | null {
  const uri = usePhotoUris((uris) => uris[id]);
  useEffect(() => {
    if (uri === undefined) void locatePhoto(id);
  }, [id, uri]);
  return uri ?? null;
}

interface Props {
  name: string;
  /** Counts from zero. */
  seat: number;
  photoId: string | null;
  size: number;
  style?: StyleProp<ViewStyle>;
}

function Photo({ id }: { id: string }): ReactElement | null {
  const uri = usePhotoUri(id);
  if (!uri) return null;
  // A disk cache would keep a copy of the face after its game is deleted.
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={id}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A player's photo, or else their initial; the number that they go by, wherever they sit, if they have no name. It never hints at a role. */
export const Face = memo(function Face({ name, seat, photoId, size, style }: Props): ReactElement {
  const shown = seatName(name, seat);
  const disc = [styles.disc, { width: size, height: size }];
  const initial = (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        disc,
        styles.initial,
        { fontSize: Math.max(11, size * 0.46), lineHeight: size },
        photoId === null && style,
      ]}
    >
      {isNameless(shown) ? shown.replace(/\D/g, '') : initialOf(shown)}
    </Text>
  );
  if (photoId === null) return initial;
  return (
    <View aria-hidden style={[disc, style]}>
      {initial}
      <Photo id={photoId} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, overflow: 'hidden' },
  initial: {
    fontFamily: fonts.display,
    textAlign: 'center',
    color: colors.text,
    backgroundColor: colors.disc,
  },
});
