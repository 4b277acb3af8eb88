import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Pill } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import { ownCardOf, type Game, type PlayerId, type Showing } from '../../../engine';
import { t } from '../../../services/words';
import { colors } from '../../../theme';
import { opening } from '../handlers';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** For a step that has something to show, or to pretend. */
export function ShowCardButton({
  showings,
  iconOnly,
}: {
  showings: readonly Showing[];
  iconOnly: boolean;
}): ReactElement {
  return (
    <Button
      small
      tone="quiet"
      icon={EMBLEMS.cards}
      iconOnly={iconOnly}
      label={t('show.title')}
      {...opening({ kind: 'showCard', showings })}
    />
  );
}

/** For a player who has forgotten their card. */
export function OwnCardButton({
  game,
  player,
  style,
}: Props & { game: Game; player: PlayerId }): ReactElement | null {
  const own = useMemo(() => ownCardOf(game, player), [game, player]);
  if (!own) return null;
  return (
    <Pill
      icon={EMBLEMS.cards}
      iconColor={colors.cream}
      label={t('show.theirCard')}
      {...opening({ kind: 'showCard', showings: [own] })}
      style={style}
    />
  );
}
