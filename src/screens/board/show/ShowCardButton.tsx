import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Pill } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { Game, PlayerId } from '../../../engine';
import { ownCardOf, showingsFor } from '../../../engine/view/showings';
import { t } from '../../../services/words';
import { openSheet, useBoard, viewerOf } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { colors } from '../../../theme';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** For the open step. Nothing, when it has nothing to show and nothing to pretend. */
export function ShowCardButton({ style }: Props): ReactElement | null {
  const game = useLiveGame((live) => live.game);
  const viewer = useBoard(viewerOf);
  const showings = useMemo(() => (game ? showingsFor(game, viewer) : []), [game, viewer]);
  if (showings.length === 0) return null;
  return (
    <Button
      small
      tone="quiet"
      icon={EMBLEMS.cards}
      label={t('show.title')}
      onPress={() => openSheet({ kind: 'showCard', showings })}
      style={style}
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
      onPress={() => openSheet({ kind: 'showCard', showings: [own] })}
      style={style}
    />
  );
}
