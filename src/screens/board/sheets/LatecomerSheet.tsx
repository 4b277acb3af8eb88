import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  ChipStrip,
  LinkRow,
  Notice,
  Pill,
  RowsCard,
  Sheet,
  Text,
  TextField,
} from '../../../components/kit';
import { askToDiscard } from '../../../components/kit/TextSheet';
import type { Role } from '../../../data/types';
import { forecast, whyNoLatecomer, type Command, type PlayerId } from '../../../engine';
import { suggestedCards } from '../../../engine/latecomer';
import { suggestNames } from '../../../engine/seating';
import { t, words } from '../../../services/words';
import { closeSheet, closeSheets, hideSecrets, openSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { useKnownNames } from '../../../stores/people';
import { LatecomerCard, useSpareCards } from './LatecomerCard';
import { RosterSheet } from './RosterSheet';
import type { GameProps } from './types';

/** Typing a letter or two brings up any of the rest. */
const MOST_CHIPS = 8;

function joining(name: string, { id: roleId }: Role, after: PlayerId): Command {
  return { type: 'join', seat: { name, roleId, photoId: null, cardCode: null }, after };
}

export function LatecomerSheet(shown: GameProps): ReactElement {
  const refusal = whyNoLatecomer(shown.game);
  if (!refusal && shown.board.viewer === 'moderator') return <LatecomerForm {...shown} />;
  return (
    <Sheet title={t('latecomer.title')} onClose={closeSheet}>
      {refusal ? (
        <Notice text={words(refusal)} />
      ) : (
        <>
          <Text>{t('latecomer.hidden')}</Text>
          <Button label={t('board.showSecrets')} onPress={() => hideSecrets(false)} />
        </>
      )}
    </Sheet>
  );
}

function LatecomerForm({ game, board }: GameProps): ReactElement {
  const collection = useSpareCards(game);
  const suggested = useMemo(() => suggestedCards(game, collection), [game, collection]);
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [role, setRole] = useState(suggested[0]);
  const [after, setAfter] = useState(game.state.chairs.at(-1) ?? 0);
  const ending = role && forecast(game, joining(name, role, after)).ending;
  const names = suggestNames(useKnownNames(), game.state.players, name).slice(0, MOST_CHIPS);

  function rename(typed: string): void {
    setName(typed);
    setError(null);
  }

  function seat(): void {
    const refusal = role && useLiveGame.getState().send(joining(name, role, after));
    if (refusal) return setError(refusal);
    closeSheets();
    // With no card to hand over, theirs has yet to be shown.
    if (game.setup.mode === 'noCards') openSheet({ kind: 'player', player: game.state.players.length });
  }

  async function close(): Promise<void> {
    if (name.trim() === '' || (await askToDiscard())) closeSheet();
  }

  return (
    <Sheet
      title={t('latecomer.title')}
      subtitle={t('latecomer.subtitle')}
      onClose={close}
      footer={
        <Button
          label={t(ending ? 'latecomer.seatAndEnd' : 'latecomer.seat')}
          tone={ending ? 'danger' : 'primary'}
          disabled={!role}
          onPress={seat}
        />
      }
    >
      <TextField
        label={t('board.name')}
        placeholder={t('seating.seatName', { seat: game.state.players.length + 1 })}
        value={name}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={rename}
      />
      {names.length > 0 && (
        <ChipStrip label={t('seating.pastNames')}>
          {names.map((known) => (
            <Pill key={known} label={known} onPress={() => rename(known)} />
          ))}
        </ChipStrip>
      )}
      <Chair board={board} after={after} onChange={setAfter} />
      <LatecomerCard game={game} suggested={suggested} role={role} onChange={setRole}>
        <Notice tone="warning" text={ending && t('board.wouldEnd', { ending })} />
      </LatecomerCard>
    </Sheet>
  );
}

interface ChairProps extends Pick<GameProps, 'board'> {
  after: PlayerId;
  onChange: (after: PlayerId) => void;
}

function Chair({ board: { tiles }, after, onChange }: ChairProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const at = tiles.findIndex(({ id }) => id === after);
  const nameAt = (seat: number): string => tiles[seat % tiles.length]?.name ?? '';

  function pick(player: PlayerId): void {
    onChange(player);
    setPicking(false);
  }

  return (
    <>
      <RowsCard>
        <LinkRow
          icon="seat"
          label={t('latecomer.chair')}
          hint={t('latecomer.between', { name: nameAt(at), other: nameAt(at + 1) })}
          onPress={() => setPicking(true)}
        />
      </RowsCard>
      {picking && (
        <RosterSheet
          title={t('latecomer.chair')}
          subtitle={t('latecomer.afterWhom')}
          tiles={tiles}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
