import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Segmented, Sheet } from '../../../components/kit';
import { LanguageRow } from '../../../components/settings/LanguageRow';
import { ScriptStylePicker } from '../../../components/settings/ScriptStylePicker';
import { SettingSwitch } from '../../../components/settings/SettingSwitch';
import { EMBLEMS } from '../../../data/emblems';
import type { LabelKey } from '../../../data/messages/en';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { saveNow, useSaving } from '../../../services/storage/saveQueue';
import { t } from '../../../services/words';
import { closeSheet, openOnly, type BoardSheet } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors } from '../../../theme';
import { askToDeleteGame } from '../../games/savedGames';
import { PaceRow } from '../../pacing/PaceRow';
import { opening } from '../handlers';
import { MOST_IN_RING } from '../table/ring';
import type { GameProps } from './types';

const LAYOUTS = ['grid', 'ring'] as const;

const SHEETS: { icon: string; label: LabelKey; sheet: BoardSheet }[] = [
  { icon: 'card-account-details', label: 'board.whosWho', sheet: { kind: 'whosWho' } },
  { icon: 'script-text', label: 'board.log', sheet: { kind: 'log' } },
  { icon: 'note-plus', label: 'board.addNote', sheet: { kind: 'note', player: null } },
  { icon: 'account-plus', label: 'latecomer.title', sheet: { kind: 'latecomer' } },
  { icon: 'seat', label: 'chairs.title', sheet: { kind: 'chairs', player: null } },
  { icon: EMBLEMS.village, label: 'square.title', sheet: { kind: 'townSquare' } },
];

export function MenuSheet({ game, board }: GameProps): ReactElement {
  const navigation = useAppNavigation();
  const { boardLayout, update } = useSettings();
  const unsaved = useSaving((saving) => saving.unsaved);

  function closeAnd(go: () => void): void {
    closeSheet();
    go();
  }

  return (
    <Sheet
      title={t('board.menu')}
      subtitle={board.viewer === 'table' ? undefined : (game.setup.deckName ?? undefined)}
      onClose={closeSheet}
    >
      {board.tiles.length <= MOST_IN_RING && (
        <Segmented
          label={t('board.seats')}
          hideLabel
          options={LAYOUTS.map((value) => ({ value, label: t(`board.layout.${value}`) }))}
          value={boardLayout}
          onChange={(value) => closeAnd(() => update({ boardLayout: value }))}
        />
      )}
      <RowsCard>
        {unsaved && (
          <LinkRow
            icon="content-save-alert"
            label={t('board.saveAgain')}
            color={colors.red}
            onPress={saveNow}
          />
        )}
        {SHEETS.map(({ icon, label, sheet }) => (
          <LinkRow key={label} icon={icon} label={t(label)} {...opening(sheet, openOnly)} />
        ))}
        <PaceRow game={game} />
        <LinkRow
          icon="book-open-variant"
          label={t('board.roleGuide')}
          onPress={() => closeAnd(() => navigation.navigate('RoleGuide'))}
        />
        <SettingSwitch setting="hideAtDaybreak" icon="eye-lock" label={t('board.hideAtDaybreak')} />
        <LanguageRow setting="tableLanguage" />
        <ScriptStylePicker />
      </RowsCard>
      <RowsCard>
        <LinkRow
          icon="flag-checkered"
          label={t('board.endEarly')}
          color={colors.red}
          {...opening({ kind: 'correction', correction: { type: 'endEarly' } }, openOnly)}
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
