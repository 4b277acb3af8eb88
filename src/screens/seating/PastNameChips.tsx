import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView, StyleProp, ViewStyle } from 'react-native';
import { ChipStrip } from '../../components/chips/ChipStrip';
import { IconButton, Pill } from '../../components/kit';
import { suggestNames } from '../../engine/seating/naming';
import { t } from '../../services/words';
import { usePastNames } from '../../stores/pastNames';
import { useSeating } from '../../stores/seating';
import { PastNamesSheet } from './PastNamesSheet';

interface Props {
  /** Names that start this way come first. */
  typed: string;
  onPick: (name: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Typing a letter or two brings up any of the rest. */
const MOST_CHIPS = 20;

/** Names from earlier games that nobody in this set-up has. */
export function PastNameChips({ typed, onPick, style }: Props): ReactElement {
  const pastNames = usePastNames((store) => store.names);
  const seats = useSeating((store) => store.seating?.seats);
  const [forgetting, setForgetting] = useState(false);
  const strip = useRef<ScrollView>(null);
  const names = suggestNames(pastNames, seats ?? [], typed).slice(0, MOST_CHIPS);

  useEffect(() => {
    strip.current?.scrollTo({ x: 0, animated: false });
  }, [typed]);

  return (
    <>
      {names.length > 0 && (
        <ChipStrip label={t('seating.pastNames')} ref={strip} style={style}>
          <IconButton
            bare
            icon="account-edit"
            label={t('seating.editPastNames')}
            onPress={() => setForgetting(true)}
          />
          {names.map((name) => (
            <Pill key={name} label={name} onPress={() => onPick(name)} />
          ))}
        </ChipStrip>
      )}
      {forgetting && <PastNamesSheet onClose={() => setForgetting(false)} />}
    </>
  );
}
