import { memo, useDeferredValue, type ReactElement } from 'react';
import { Preload } from '../../../components/kit';
import { useBoard, useComingSheet } from '../../../stores/board';
import { ShowCard } from '../show/ShowCard';
import { TownSquare } from '../square/TownSquare';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { ClockSheet } from './ClockSheet';
import { EndDaySheet, ReopenSheet, RewindSheet } from './ConfirmSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { LatecomerSheet } from './LatecomerSheet';
import { likelyNext } from './likelyNext';
import { LogSheet } from './LogSheet';
import { MenuSheet } from './MenuSheet';
import { PlayerSheet } from './PlayerSheet';
import { ChairsSheet, SwapSheet, WhosWhoSheet } from './RosterSheet';
import { NoteSheet, RenameSheet } from './TypedCorrections';
import type { GameProps, SheetProps } from './types';

const ABOUT_A_PLAYER = {
  player: PlayerSheet,
  rename: RenameSheet,
  changeRole: ChangeRoleSheet,
  swapRoles: SwapSheet,
};

const OpenSheet = memo(function OpenSheet({ game, board, ...sheet }: SheetProps): ReactElement | null {
  const shown = { game, board };
  const { tiles, prompt, day } = board;
  switch (sheet.kind) {
    case 'menu':
      return <MenuSheet {...shown} />;
    case 'log':
      return <LogSheet {...shown} />;
    case 'whosWho':
      return <WhosWhoSheet tiles={tiles} />;
    case 'clock':
      return <ClockSheet />;
    case 'townSquare':
      return <TownSquare game={game} />;
    case 'showCard':
      return <ShowCard showings={sheet.showings} />;
    case 'endDay':
      return prompt && <EndDaySheet prompt={prompt} voteOwed={day?.voteOwed} />;
    case 'note':
      return <NoteSheet tile={tiles.find(({ id }) => id === sheet.player)} />;
    case 'latecomer':
      return <LatecomerSheet {...shown} />;
    case 'chairs':
      return <ChairsSheet tiles={tiles} player={sheet.player} />;
    case 'correction':
      return <CorrectionSheet {...shown} correction={sheet.correction} />;
    case 'rewind':
      return <RewindSheet {...sheet} />;
    case 'reopen':
      return <ReopenSheet command={sheet.command} />;
    default: {
      const About = ABOUT_A_PLAYER[sheet.kind];
      const tile = tiles.find(({ id }) => id === sheet.player);
      return tile ? <About {...shown} tile={tile} /> : null;
    }
  }
});

export function BoardSheets(shown: GameProps): ReactElement[] {
  const open = useBoard(({ sheets }) => sheets).map((sheet) => ({ ...sheet, ...shown }));
  const coming = useComingSheet();
  // A move that closes the sheets doesn't wait for these.
  const likely = useDeferredValue(open).flatMap(likelyNext);
  const sheets = [...open, ...(coming ? [{ ...coming, ...shown }] : []), ...likely];
  return sheets
    .filter((sheet) => sheet === sheets.find(({ kind }) => kind === sheet.kind))
    .map((sheet) => (
      <Preload key={sheet.kind} open={open.includes(sheet)} coming={sheet.kind === coming?.kind}>
        <OpenSheet key={'player' in sheet ? sheet.player : null} {...sheet} />
      </Preload>
    ));
}
