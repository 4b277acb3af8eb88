import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row, Section, textRoom, type PressHandlers } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { LabelKey } from '../../../data/messages/en';
import { isUnannouncedVictim } from '../../../engine';
import { t } from '../../../services/words';
import { closeSheets, hideSecrets, useBoard, type GameCorrection } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors } from '../../../theme';
import { opening } from '../handlers';
import { OwnCardButton } from '../show/ShowCardButton';
import { isRing } from '../table/layout';
import type { PlayerProps } from './types';

interface ActionProps extends PressHandlers {
  label: LabelKey;
  icon: string;
  color?: string;
}

function Action({ label, icon, color = colors.cream, ...handlers }: ActionProps): ReactElement {
  return <Pill label={t(label)} icon={icon} iconColor={color} {...handlers} style={styles.half} />;
}

function previewing(correction: GameCorrection): PressHandlers {
  return opening({ kind: 'correction', correction });
}

/** What can be done for a player in a running game, with secrets hidden too. */
export function TableActions({ game, board, tile: { id: player, seat } }: PlayerProps): ReactElement {
  const inRing = useSettings(({ boardLayout }) => isRing(boardLayout, board.tiles.length));

  function standHere(): void {
    useBoard.setState({ standingAt: seat - 1 });
    closeSheets();
  }

  return (
    <Row wrap>
      <OwnCardButton game={game} player={player} style={styles.half} />
      <Action label="board.rename" icon="pencil" {...opening({ kind: 'rename', player })} />
      <Action label="board.addNote" icon="note-plus" {...opening({ kind: 'note', player })} />
      <Action label="chairs.title" icon="seat" {...opening({ kind: 'chairs', player })} />
      {inRing && <Action label="board.standHere" icon="map-marker" onPress={standHere} />}
      {board.viewer === 'table' && (
        <Action label="board.showSecretsForMore" icon="eye-lock" onPress={() => hideSecrets(false)} />
      )}
    </Row>
  );
}

/** These name roles, or forecast what a role sets off. */
export function Corrections({ game, board, tile: { id: player, life } }: PlayerProps): ReactElement {
  const over = board.phase === 'over';
  const playing = life === 'alive' && !over;
  return (
    <Section title={t('corrections.title')} hint={over ? t('corrections.afterTheEnd') : undefined}>
      <Row wrap>
        <Action label="board.changeRole" icon={EMBLEMS.cards} {...opening({ kind: 'changeRole', player })} />
        <Action label="board.swapRoles" icon="swap-horizontal" {...opening({ kind: 'swapRoles', player })} />
        {life !== 'alive' && (
          <Action
            label="board.revive"
            icon="heart-pulse"
            color={colors.green}
            {...previewing({ type: 'revive', player })}
          />
        )}
        {(playing || isUnannouncedVictim(game, player)) && (
          <Action
            label="board.goneHome"
            icon="exit-run"
            {...previewing({ type: 'sendHome', player, quietly: false })}
          />
        )}
        {playing && (
          <Action
            label="corrections.markDead"
            icon={EMBLEMS.grave}
            color={colors.red}
            {...previewing({ type: 'eliminate', player, quietly: false })}
          />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: textRoom(130), minWidth: '40%' } });
