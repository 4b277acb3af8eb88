import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Segmented, Sheet, SwitchRow } from '../../../components/kit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { saveNow, useSaving } from '../../../services/storage/saveQueue';
import { t } from '../../../services/words';
import { closeSheet, closeSheets, openSheet, type BoardSheet } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors } from '../../../theme';
import { askToDeleteGame } from '../../games/askToDeleteGame';
import { MOST_IN_RING } from '../table/ring';
import type { GameProps } from './types';

const LAYOUTS = [
  { value: 'grid', label: 'Grid' },
  { value: 'ring', label: 'Ring' },
] as const;

const SHEETS: { icon: string; label: string; sheet: BoardSheet }[] = [
  { icon: 'card-account-details', label: 'Who’s who', sheet: { kind: 'whosWho' } },
  { icon: 'script-text', label: 'Game log', sheet: { kind: 'log' } },
  { icon: 'note-plus', label: 'Add a note', sheet: { kind: 'note', seat: null } },
  { icon: 'fullscreen', label: 'Full-screen clock', sheet: { kind: 'clock' } },
];

function swapFor(sheet: BoardSheet): void {
  closeSheets();
  openSheet(sheet);
}

export function MenuSheet({ game, board }: GameProps): ReactElement {
  const navigation = useAppNavigation();
  const { boardLayout, hideAtDaybreak, update } = useSettings();
  const unsaved = useSaving((saving) => saving.unsaved);

  function closeAnd(go: () => void): void {
    closeSheet();
    go();
  }

  return (
    <Sheet
      title="Game menu"
      subtitle={board.veiled ? undefined : (game.setup.deckName ?? undefined)}
      onClose={closeSheet}
    >
      {board.tiles.length <= MOST_IN_RING && (
        <Segmented
          label="Seats"
          hideLabel
          options={LAYOUTS}
          value={boardLayout}
          onChange={(value) => closeAnd(() => update({ boardLayout: value }))}
        />
      )}
      <RowsCard>
        {unsaved && (
          <LinkRow icon="content-save-alert" label="Try saving again" color={colors.red} onPress={saveNow} />
        )}
        {SHEETS.map(({ sheet, ...row }) => (
          <LinkRow key={row.label} {...row} onPress={() => swapFor(sheet)} />
        ))}
        <LinkRow
          icon="book-open-variant"
          label="Role guide"
          onPress={() => closeAnd(() => navigation.navigate('RoleGuide'))}
        />
        <SwitchRow
          icon="eye-lock"
          label="Hide secrets at daybreak"
          value={hideAtDaybreak}
          onChange={(value) => update({ hideAtDaybreak: value })}
        />
      </RowsCard>
      <RowsCard>
        <LinkRow
          icon="view-list"
          label="All games"
          hint="This one stays saved"
          onPress={() => closeAnd(() => navigation.popTo('GameHome'))}
        />
        <LinkRow
          icon="flag-checkered"
          label="End game early"
          color={colors.red}
          onPress={() => swapFor({ kind: 'ruling', ruling: { type: 'endEarly' } })}
        />
        <LinkRow
          icon="trash-can"
          label={t('games.delete')}
          color={colors.red}
          onPress={() => closeAnd(() => askToDeleteGame(game.setup.id, 'unfinished'))}
        />
      </RowsCard>
    </Sheet>
  );
}
