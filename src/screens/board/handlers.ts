import type { PressHandlers } from '../../components/kit';
import type { Command } from '../../engine';
import { act, openSheet, prepareMove, prepareSheet, type BoardSheet } from '../../stores/board';

/** For a control that sends this command. */
export function sending(command: Command): PressHandlers {
  return { prepare: () => prepareMove(command), onPress: () => act(command) };
}

/** For a control that opens this sheet. */
export function opening(sheet: BoardSheet, open = openSheet): PressHandlers {
  return { prepare: () => prepareSheet(sheet), onPress: () => open(sheet) };
}
