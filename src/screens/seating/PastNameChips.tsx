import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView, StyleProp, ViewStyle } from 'react-native';
import { Chip, ChipStrip, useLatestHandler, useScreenfulFirst } from '../../components/kit';
import { suggestNames } from '../../engine/seating';
import { t } from '../../services/words';
import { useKnownNames } from '../../stores/people';
import { useSeating } from '../../stores/seating';

interface Props {
  /** Names that start this way come first. */
  typed: string;
  onPick: (name: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Typing a letter or two brings up any of the rest. */
const MOST_CHIPS = 20;

/** Names from earlier games that nobody in this set-up has. */
export function PastNameChips({ typed, onPick, style }: Props): ReactElement | null {
  const pastNames = useKnownNames();
  const seats = useSeating((store) => store.seating?.seats);
  const pick = useLatestHandler(onPick);
  const strip = useRef<ScrollView>(null);
  const names = useScreenfulFirst(suggestNames(pastNames, seats ?? [], typed).slice(0, MOST_CHIPS), 8);

  useEffect(() => {
    strip.current?.scrollTo({ x: 0, animated: false });
  }, [typed]);

  if (names.length === 0) return null;
  return (
    <ChipStrip label={t('seating.pastNames')} ref={strip} style={style}>
      {names.map((name) => (
        <Chip key={name} label={name} value={name} onPick={pick} />
      ))}
    </ChipStrip>
  );
}
