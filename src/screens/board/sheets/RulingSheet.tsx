import { useMemo, useState, type ReactElement } from 'react';
import { Notice, SecretCard, SwitchRow, Text } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import { forecast } from '../../../engine';
import { theRole } from '../../../engine/game/phrases';
import type { Ruling } from '../../../stores/board';
import { StoryLine } from '../StoryLine';
import { ConfirmSheet } from './ConfirmSheet';
import type { GameProps } from './types';

type Props = GameProps & { ruling: Ruling };

function wordsFor({ game, board, ruling }: Props): { title: string; confirmLabel: string; danger?: boolean } {
  if (ruling.type === 'endEarly')
    return { title: 'End the game early?', confirmLabel: 'End game', danger: true };
  const name = board.tiles[ruling.seat]?.name;
  switch (ruling.type) {
    case 'changeRole':
      return {
        title: `Make ${name} ${theRole(roleOf(game.roles, ruling.roleId))}?`,
        confirmLabel: 'Change role',
      };
    case 'swapRoles':
      return { title: `Swap ${name} and ${board.tiles[ruling.other]?.name}?`, confirmLabel: 'Swap roles' };
    case 'eliminate':
      return { title: `Eliminate ${name}?`, confirmLabel: 'Eliminate', danger: true };
    case 'sendHome':
      return { title: `Has ${name} gone home?`, confirmLabel: 'Gone home', danger: true };
    case 'revive':
      return { title: `Bring ${name} back?`, confirmLabel: 'Revive' };
  }
}

/** Shows what a correction would set off, before it is made. */
export function RulingSheet(props: Props): ReactElement {
  const { game, ruling } = props;
  const [quietly, setQuietly] = useState(false);
  const command = useMemo(() => ('quietly' in ruling ? { ...ruling, quietly } : ruling), [ruling, quietly]);
  const { refusal, lines, ending } = useMemo(() => forecast(game, command), [game, command]);
  return (
    <ConfirmSheet {...wordsFor(props)} command={command} disabled={refusal !== null}>
      <Notice text={refusal} />
      {ruling.type === 'eliminate' && props.board.phase === 'day' && (
        <Notice tone="info" text="This is not a vote. For a vote, use Eliminate on the board." />
      )}
      {ruling.type === 'endEarly' ? (
        <Text>No team wins, and every role is shown. Undo brings the game back.</Text>
      ) : (
        <Notice tone="warning" text={ending && `This would end the game. ${ending}.`} />
      )}
      {lines.length > 0 && (
        <SecretCard title="What follows">
          {lines.map((line, index) => (
            <StoryLine key={index} line={line} />
          ))}
        </SecretCard>
      )}
      {'quietly' in ruling && (
        <SwitchRow
          label="Nothing follows"
          hint="No revenge, grief or inheritance"
          value={quietly}
          onChange={setQuietly}
        />
      )}
    </ConfirmSheet>
  );
}
