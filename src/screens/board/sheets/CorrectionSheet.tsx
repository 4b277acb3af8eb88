import { useMemo, useState, type ReactElement } from 'react';
import { Notice, SecretCard, SwitchRow, Text } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import { forecast } from '../../../engine';
import { playerOf } from '../../../engine/game/players';
import { t, words } from '../../../services/words';
import type { GameCorrection } from '../../../stores/board';
import { StoryLine } from '../StoryLine';
import { ConfirmSheet } from './ConfirmSheet';
import type { GameProps } from './types';

type Props = GameProps & { correction: GameCorrection };

function wordsFor({ game, correction }: Props): { title: string; confirmLabel: string; danger?: boolean } {
  if (correction.type === 'endEarly')
    return { title: t('board.endEarlyQuestion'), confirmLabel: t('board.endGame'), danger: true };
  const { name } = playerOf(game, correction.player);
  switch (correction.type) {
    case 'changeRole':
      return {
        title: t('board.changeRoleQuestion', { name, role: roleOf(game.roles, correction.roleId) }),
        confirmLabel: t('board.changeRole'),
      };
    case 'swapRoles':
      return {
        title: t('board.swapQuestion', { name, other: playerOf(game, correction.other).name }),
        confirmLabel: t('board.swapRoles'),
      };
    case 'eliminate':
      return {
        title: t('board.eliminateQuestion', { name }),
        confirmLabel: t('board.eliminate'),
        danger: true,
      };
    case 'sendHome':
      return {
        title: t('board.goneHomeQuestion', { name }),
        confirmLabel: t('board.goneHome'),
        danger: true,
      };
    case 'revive':
      return { title: t('board.reviveQuestion', { name }), confirmLabel: t('board.revive') };
  }
}

/** Shows what a correction would set off, before it is made. */
export function CorrectionSheet(props: Props): ReactElement {
  const { game, correction } = props;
  const [quietly, setQuietly] = useState(false);
  const command = useMemo(
    () => ('quietly' in correction ? { ...correction, quietly } : correction),
    [correction, quietly],
  );
  const { refusal, lines, ending } = useMemo(() => forecast(game, command), [game, command]);
  return (
    <ConfirmSheet {...wordsFor(props)} command={command} disabled={refusal !== null}>
      <Notice text={refusal && words(refusal)} />
      {correction.type === 'eliminate' && props.board.phase === 'day' && (
        <Notice tone="info" text={t('board.notAVote')} />
      )}
      {correction.type === 'endEarly' ? (
        <Text>{t('board.endEarlyDetail')}</Text>
      ) : (
        <Notice tone="warning" text={ending && t('board.wouldEnd', { ending })} />
      )}
      {lines.length > 0 && (
        <SecretCard title={t('board.whatFollows')}>
          {lines.map((line, index) => (
            <StoryLine key={index} line={line} />
          ))}
        </SecretCard>
      )}
      {'quietly' in correction && (
        <SwitchRow
          label={t('board.nothingFollows')}
          hint={t('board.nothingFollowsHint')}
          value={quietly}
          onChange={setQuietly}
        />
      )}
    </ConfirmSheet>
  );
}
