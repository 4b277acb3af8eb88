import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RoleCard } from '../../../components/cards';
import { CheckRow, Notice, Row, SecretCard, Text } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import {
  forecast,
  playerOf,
  type Forecast,
  type Game,
  type LineView,
  type Mending,
  type PlayerId,
} from '../../../engine';
import { t, words } from '../../../services/words';
import { space } from '../../../theme';
import { StoryLine } from '../StoryLine';
import { ConfirmSheet } from './ConfirmSheet';
import type { GameProps } from './types';

const CARD_WIDTH = 56;

function wordsFor(game: Game, mending: Mending): { title: string; confirmLabel: string } {
  const { name } = playerOf(game, mending.player);
  const confirmLabel = t(`board.${mending.type}`);
  switch (mending.type) {
    case 'changeRole':
      return {
        confirmLabel,
        title: t('board.changeRoleQuestion', { name, role: roleOf(game.roles, mending.roleId) }),
      };
    case 'swapRoles':
      return {
        confirmLabel,
        title: t('board.swapQuestion', { name, other: playerOf(game, mending.other).name }),
      };
    case 'revive':
      return { confirmLabel, title: t('board.reviveQuestion', { name }) };
  }
}

/** A wrong card or a wrong death: what is withdrawn, who comes back, and what happens now. */
export function MendingSheet({ game, board, mending }: GameProps & { mending: Mending }): ReactElement {
  const [quietly, setQuietly] = useState(false);
  const [othersToo, setOthersToo] = useState(mending.type === 'revive');
  const command = useMemo(() => ({ ...mending, quietly, othersToo }), [mending, quietly, othersToo]);
  const withOthers = useMemo(() => forecast(game, { ...mending, othersToo: true }), [game, mending]);
  const alone = useMemo(
    () => (withOthers.revived.length > 0 ? forecast(game, { ...mending, othersToo: false }) : withOthers),
    [game, mending, withOthers],
  );
  const inFull = othersToo ? withOthers : alone;
  const chosen = useMemo(() => (command.quietly ? forecast(game, command) : inFull), [game, command, inFull]);
  const others = withOthers.revived.filter((id) => !alone.revived.includes(id));
  const namesOf = (ids: PlayerId[]): string[] => ids.map((id) => playerOf(game, id).name);

  return (
    <ConfirmSheet {...wordsFor(game, mending)} command={command} disabled={chosen.refusal !== null}>
      {chosen.refusal ? (
        <Notice text={words(chosen.refusal)} />
      ) : (
        <>
          <Notice tone="warning" text={endingNote(chosen, board.phase === 'over')} />
          <TrueCards game={game} mending={mending} />
        </>
      )}
      {chosen.revived.length > 0 && (
        <Notice tone="success" text={t('corrections.back', { names: namesOf(chosen.revived) })} />
      )}
      {chosen.voteGivenBack && <Notice tone="success" text={t('corrections.voteBack')} />}
      {others.length > 0 && (
        <CheckRow
          label={t('corrections.othersToo', { names: namesOf(others) })}
          hint={t(mending.type === 'revive' ? 'corrections.takenAlong' : 'corrections.heardOut')}
          value={othersToo}
          onChange={setOthersToo}
        />
      )}
      <ForecastCard title={t('corrections.withdrawn')} lines={chosen.withdrawn} />
      <ForecastCard title={t('corrections.happensNow')} lines={inFull.lines}>
        <CheckRow label={t('corrections.letItHappen')} value={!quietly} onChange={(on) => setQuietly(!on)} />
      </ForecastCard>
    </ConfirmSheet>
  );
}

function endingNote({ ending }: Forecast, isOver: boolean): string | null {
  if (!ending) return isOver ? t('corrections.goesOn') : null;
  return t(isOver ? 'corrections.staysOver' : 'board.wouldEnd', { ending });
}

export function ForecastCard(props: {
  title: string;
  lines: readonly LineView[];
  children?: ReactNode;
}): ReactElement | null {
  if (props.lines.length === 0) return null;
  return (
    <SecretCard title={props.title}>
      {props.lines.map((line, index) => (
        <StoryLine key={index} line={line} />
      ))}
      {props.children}
    </SecretCard>
  );
}

function TrueCards({ game, mending }: { game: Game; mending: Mending }): ReactElement | null {
  const { player } = mending;
  if (mending.type === 'revive') return null;
  if (mending.type === 'changeRole') return <TrueCard game={game} player={player} roleId={mending.roleId} />;
  return (
    <>
      <TrueCard game={game} player={player} roleId={playerOf(game, mending.other).dealtRoleId} />
      <TrueCard game={game} player={mending.other} roleId={playerOf(game, player).dealtRoleId} />
      <Text variant="caption">{t('corrections.whatMoves')}</Text>
    </>
  );
}

function TrueCard({
  game,
  player,
  roleId,
}: {
  game: Game;
  player: PlayerId;
  roleId: string | null;
}): ReactElement | null {
  if (roleId === null) return null;
  const { name, dealtRoleId } = playerOf(game, player);
  const role = roleOf(game.roles, roleId);
  return (
    <Row gap={space.md}>
      <RoleCard aria-hidden role={role} width={CARD_WIDTH} />
      <Text variant="strong" style={styles.fill}>
        {dealtRoleId === null || dealtRoleId === roleId
          ? t('event.holds', { player: name, role })
          : t('corrections.trueCard', { name, role, wrong: roleOf(game.roles, dealtRoleId) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
