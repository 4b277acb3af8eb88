import type { Cell, Row } from './database';

/** FNV-1a. A schema can't tell that a 3 was once a 4, which would change a game in silence. */
export function checksumOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash;
}

export const EVENT_COLUMNS = [
  'seq',
  'actionId',
  'round',
  'phase',
  'type',
  'actor',
  'target',
  'createdAt',
  'fact',
] as const;

export function eventChecksum(row: Record<string, Cell>): number {
  return checksumOf(EVENT_COLUMNS.map((column) => row[column]).join());
}

export function withEventChecksum(row: Row): Row {
  return { ...row, checksum: eventChecksum(row) };
}
