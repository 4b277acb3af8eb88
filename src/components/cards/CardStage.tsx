import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../data/types';
import { colors, fitText, space, TOUCH } from '../../theme';
import { Text } from '../kit';
import { cardShape } from './measures';

/** All of the screen that `HoldToShow` leaves to what it shows. */
export const ShowingRoom = createContext<Size>({ width: 0, height: 0 });

const LINE_HEIGHT = 1.2;
const WIDEST_CARD = 420;

interface FittedProps extends Size {
  largest: number;
  color?: string;
  heading?: boolean;
  children: string;
}

/** As large as its box allows, since nobody can scroll what is held up to them. */
export function FittedText({ width, height, largest, color, heading, children }: FittedProps): ReactElement {
  const sizes = [1, 2, 3, 4, 5, 6, 7, 8].map((lines) => {
    const most = Math.min(largest, Math.floor(height / lines / LINE_HEIGHT));
    return fitText(children, { width, lines, largest: most, smallest: Math.min(most, 8) }).fontSize;
  });
  const fontSize = Math.max(...sizes);
  return (
    <Text
      variant={heading ? 'title' : 'speech'}
      role={heading ? 'heading' : undefined}
      center
      color={color}
      allowFontScaling={false}
      style={{ width, fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT) }}
    >
      {children}
    </Text>
  );
}

export function leadHeight(room: Size): number {
  return Math.max(56, Math.round(room.height * 0.13));
}

/** The words at the top of whatever is shown. */
export function Lead({ children }: { children: string }): ReactElement {
  const room = use(ShowingRoom);
  const height = leadHeight(room);
  return (
    <View style={[styles.lead, { height }]}>
      <FittedText heading width={room.width - 2 * TOUCH} height={height - space.md} largest={32}>
        {children}
      </FittedText>
    </View>
  );
}

interface Props {
  lead: string;
  /** Under the card: words, or buttons. */
  below?: ReactNode;
  children: (width: number) => ReactNode;
}

/** One great card. Its size and place never depend on its words, so it always gives the same light. */
export function CardStage({ lead, below, children }: Props): ReactElement {
  const room = use(ShowingRoom);
  const foot = Math.max(112, Math.round(room.height * 0.23));
  const tallest = room.height - leadHeight(room) - foot;
  const ratio = WIDEST_CARD / cardShape(WIDEST_CARD).height;
  const width = Math.floor(Math.min(room.width - 2 * space.xl, tallest * ratio, WIDEST_CARD));
  return (
    <>
      <Lead>{lead}</Lead>
      {children(width)}
      <View style={[styles.foot, { width: room.width, height: foot }]}>
        {typeof below === 'string' ? (
          <FittedText width={room.width} height={foot - space.xl} largest={22} color={colors.soft}>
            {below}
          </FittedText>
        ) : (
          below
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { justifyContent: 'flex-end', paddingBottom: space.md },
  foot: { gap: space.sm, paddingTop: space.lg },
});
