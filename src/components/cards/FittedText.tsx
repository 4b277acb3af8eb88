import type { ReactElement } from 'react';
import type { Role as AriaRole } from 'react-native';
import type { Size } from '../../data/types';
import { fitText } from '../../theme';
import { Text } from '../kit';

interface Props extends Size {
  largest: number;
  color?: string;
  bold?: boolean;
  center?: boolean;
  role?: AriaRole;
  children: string;
}

const LINE_HEIGHT = 1.2;
const SMALLEST = 7;

function sizeIn({ width, height }: Size, text: string, largest: number): number {
  let best = SMALLEST;
  for (let lines = 1; ; lines++) {
    const most = Math.floor(Math.min(largest, height / lines / LINE_HEIGHT));
    if (most <= best) return best;
    best = fitText(text, { width, lines, largest: most, smallest: best }).fontSize;
  }
}

/** As large as its box allows, for a screen that is read from a distance and that nobody scrolls. */
export function FittedText({
  width,
  height,
  largest,
  bold,
  center = true,
  children,
  ...rest
}: Props): ReactElement {
  const fontSize = sizeIn({ width, height }, children, largest);
  return (
    <Text
      {...rest}
      variant={bold ? 'title' : 'speech'}
      center={center}
      allowFontScaling={false}
      style={{ maxWidth: width, fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT) }}
    >
      {children}
    </Text>
  );
}
