import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../data/types';
import { colors, space, TOUCH } from '../../theme';
import { FittedText } from './FittedText';
import { cardShape } from './measures';

/** All of the screen that `HoldToShow` leaves to what it shows. */
export const ShowingRoom = createContext<Size>({ width: 0, height: 0 });

const WIDEST_CARD = 460;
const WIDTH_TO_HEIGHT = WIDEST_CARD / cardShape(WIDEST_CARD).height;

interface Props {
  /** Above the card. */
  lead: string;
  /** Words, or buttons. */
  below?: ReactNode;
  children: (width: number) => ReactNode;
}

/** One great card. Its size and place never depend on its words, so it always gives the same light. */
export function CardStage({ lead, below, children }: Props): ReactElement {
  const { width, height } = use(ShowingRoom);
  const head = Math.max(56, Math.round(height * 0.14));
  const foot = Math.max(104, Math.round(height * 0.22));
  const card = Math.min(width - 2 * space.xl, (height - head - foot) * WIDTH_TO_HEIGHT, WIDEST_CARD);
  return (
    <>
      <View style={[styles.head, { height: head }]}>
        <FittedText bold role="heading" width={width - 2 * TOUCH} height={head - space.md} largest={32}>
          {lead}
        </FittedText>
      </View>
      {children(Math.floor(card))}
      <View style={[styles.foot, { width, height: foot }]}>
        {typeof below === 'string' ? (
          <FittedText width={width} height={foot - space.xxl} largest={22} color={colors.soft}>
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
  head: { justifyContent: 'flex-end', paddingBottom: space.md },
  foot: { gap: space.sm, paddingTop: space.lg },
});
