import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Notice } from '../../../components/kit';
import { useBoard } from '../../../stores/board';
import { colors, goldRim, radius, space } from '../../../theme';

const SHOWN_MS = 4000;

/** Says why a tap did nothing. Unlike a toast, it goes the moment that secrets are hidden. */
export function Refusal(): ReactElement | null {
  const refusal = useBoard((board) => board.refusal);
  useEffect(() => {
    if (refusal === null) return undefined;
    const timer = setTimeout(() => useBoard.setState({ refusal: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refusal]);
  if (refusal === null) return null;
  return (
    <View>
      <Appear key={refusal} role="alert" style={styles.bubble}>
        <Notice tone="warning" text={refusal} />
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...goldRim,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.sm,
    padding: 10,
    borderRadius: radius.md,
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
});
