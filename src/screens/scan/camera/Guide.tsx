import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../../data/types';
import type { ScanStep } from '../../../engine/scan';
import type { Framing } from '../../../services/scanning/stills';
import { colors, radius } from '../../../theme';

/** What a picture keeps of the preview for each subject, and how many pixels that is worth. */
export function framingFor(subject: ScanStep, view: Size): Framing {
  const side = Math.min(view.width, view.height) * 0.8;
  const nameWidth = Math.min(view.width * 0.86, view.height * 1.5);
  return {
    card: { view, guide: { width: side, height: side }, longestSide: 900 },
    name: { view, guide: { width: nameWidth, height: nameWidth * 0.36 }, longestSide: 640 },
    face: { view, guide: { width: side, height: side }, longestSide: 256 },
  }[subject];
}

/** Outlines where the subject belongs, and dims the rest. */
export function Guide({ subject, view }: { subject: ScanStep; view: Size }): ReactElement {
  return <View style={[styles.guide, framingFor(subject, view).guide, subject === 'face' && styles.round]} />;
}

const styles = StyleSheet.create({
  guide: {
    borderWidth: 2,
    borderColor: colors.cream,
    borderRadius: radius.lg,
    boxShadow: '0 0 0 400px rgba(5,6,15,0.5)',
  },
  round: { borderRadius: radius.round },
});
