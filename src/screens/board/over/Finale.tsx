import { useMemo, type ReactElement } from 'react';
import { PlayingCard } from '../../../components/cards';
import { NAMED_FROM } from '../../../components/cards/measures';
import { Moonrise } from '../../../components/scenery';
import { EMBLEMS } from '../../../data/emblems';
import type { BoardView, TileView } from '../../../engine';
import { space, type SkyName } from '../../../theme';
import { fanOut } from './fan';
import { FaceDownCards, WinnerCards } from './WinnerCards';

/** `silent` until the result is announced, `fresh` from then on, and `past` for one that was known already. */
export type Mood = 'silent' | 'fresh' | 'past';

interface Props {
  board: BoardView;
  mood: Mood;
  sky: SkyName;
  width: number;
  /** On a short screen, leaves room for the words to read. */
  low: boolean;
}

/** Always as many, so that they tell nothing. */
const FACE_DOWN = 3;
/** What shows of the moon above the cards, and of the village below. */
const SCENERY = 96;
/** Any lower, and the sky would show again under the village. */
const LEAST_HEIGHT = 280;

/** A card for each winner. When they are too many to name, those with the same role make one stack. */
function stacksOf({ tiles, ending }: Pick<BoardView, 'tiles' | 'ending'>, width: number): TileView[][] {
  const ids = new Set(ending?.wins.flatMap(({ players }) => players));
  const winners = [...ids].flatMap((id) => tiles.filter((tile) => tile.id === id));
  if (fanOut(Math.max(1, winners.length), width).cardWidth >= NAMED_FROM)
    return winners.map((tile) => [tile]);
  const roles = new Set(winners.map(({ role }) => role));
  return [...roles].map((role) => winners.filter((tile) => tile.role === role));
}

/** The winners' cards, fanned before the moon. */
export function Finale({ board: { tiles, ending, alive }, mood, sky, width, low }: Props): ReactElement {
  const silent = mood === 'silent';
  const stacks = useMemo(() => stacksOf({ tiles, ending }, width), [tiles, ending, width]);
  const fan = useMemo(
    () => (silent ? fanOut(FACE_DOWN, low ? 170 : width) : fanOut(Math.max(1, stacks.length), width)),
    [silent, low, stacks, width],
  );

  function cards(): ReactElement | null {
    if (silent) return <FaceDownCards fan={fan} />;
    if (stacks.length > 0) return <WinnerCards fan={fan} stacks={stacks} fresh={mood === 'fresh'} />;
    if (!ending?.winner) return null;
    return (
      <PlayingCard width={fan.cardWidth} tint="dead" icon={alive > 0 ? EMBLEMS.verdict : EMBLEMS.nobody} />
    );
  }

  const shown = cards();
  const height = low
    ? fan.height + SCENERY / 2
    : Math.max(LEAST_HEIGHT, Math.round(width * 0.77), fan.height + SCENERY);
  return (
    <Moonrise sky={sky} wolf={!shown} style={{ marginTop: space.sm, height, minHeight: height }}>
      {shown}
    </Moonrise>
  );
}
