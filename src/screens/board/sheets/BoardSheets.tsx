import { memo, type ReactElement } from 'react';
import { useBoard, type BoardSheet } from '../../../stores/board';
import { ShowCard } from '../show/ShowCard';
import { TownSquare } from '../square/TownSquare';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { EndDaySheet, ReopenSheet, RewindSheet } from './ConfirmSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { LatecomerSheet } from './LatecomerSheet';
import { LogSheet } from './LogSheet';
import { MenuSheet } from './MenuSheet';
import { PlayerSheet } from './PlayerSheet';
import { ChairsSheet, SwapSheet, WhosWhoSheet } from './RosterSheet';
import { NoteSheet, RenameSheet } from './TypedCorrections';
import type { GameProps } from './types';

const ABOUT_A_PLAYER = {
  player: PlayerSheet,
  rename: RenameSheet,
  changeRole: ChangeRoleSheet,
  swapRoles: SwapSheet,
};

const OpenSheet = memo(function OpenSheet({
  sheet,
  ...shown
}: GameProps & { sheet: BoardSheet }): ReactElement | null {
  const { tiles, prompt, day } = shown.board;
  switch (sheet.kind) {
    case 'menu':
      return <MenuSheet {...shown} />;
    case 'log':
      return <LogSheet {...shown} />;
    case 'whosWho':
      return <WhosWhoSheet tiles={tiles} />;
    case 'clock':
      return <TownSquare game={shown.game} />;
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
  return useBoard(({ sheets }) => sheets).map((sheet) => (
    <OpenSheet key={sheet.kind} sheet={sheet} {...shown} />
  ));
}
