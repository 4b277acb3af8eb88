// A backup's pieces are pages of tables, then faces, and last a manifest that says what they are.
import * as v from 'valibot';
import { json, strings, wholeBetween } from '../storage/schemas/common';
import { parseSettings, type Settings } from '../storage/settings';
import { MIGRATIONS } from '../storage/sqlite/migrations';
import type { Contents } from './holdings';
import { checkPieces, type Piece } from './pieces';
import { BackupRefused, type PickedFile, type Progress } from './types';

const count = wholeBetween(0, 1e9);

const ManifestSchema = v.object({
  savedAt: wholeBetween(0, Date.UTC(9999, 0)),
  contents: v.record(v.string(), count),
  /** Records that were damaged already. The tables hold them, and `contents` doesn't count them. */
  damaged: count,
  settings: v.string(),
  pages: count,
  photoIds: strings,
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

export interface Backup {
  format: number;
  savedAt: number;
  contents: Contents;
  damaged: number;
  settings: Settings;
  pages: Piece[];
  /** Each a JPEG in base 64, by the id that the backup's games know it by. */
  faces: ReadonlyMap<string, Piece>;
}

/** Checks the whole file, and changes nothing. */
export async function openBackup(file: PickedFile, progress: Progress): Promise<Backup> {
  const { format, pieces } = await checkPieces(file, MIGRATIONS.length, progress);
  const manifest = v.safeParse(json(ManifestSchema), await pieces.pop()?.(), { abortEarly: true });
  if (!manifest.success) throw new BackupRefused('edited');
  const { pages, photoIds, settings, ...told } = manifest.output;
  if (pieces.length !== pages + photoIds.length) throw new BackupRefused('edited');
  return {
    ...told,
    format,
    settings: parseSettings(settings),
    pages: pieces.slice(0, pages),
    faces: new Map(pieces.slice(pages).map((face, at) => [photoIds[at] ?? '', face])),
  };
}
