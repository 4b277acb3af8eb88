import { services } from '..';
import type { Settings } from '../storage/settings';
import type { Sql } from '../storage/sqlite/database';
import { MIGRATIONS } from '../storage/sqlite/migrations';
import { photosInUse } from '../storage/sqlite/repository';
import { contentsOf, readHoldings, type Contents } from './holdings';
import type { Manifest } from './manifest';
import { pieceWriter } from './pieces';
import { writePages } from './tablePages';
import type { NewFile, Progress } from './types';

/** Writes every table as it stands, the settings and, if asked, the faces. */
export async function writeBackup(
  sql: Sql,
  file: NewFile,
  { settings, withFaces }: { settings: Settings; withFaces: boolean },
  progress: Progress,
): Promise<Contents> {
  const writer = pieceWriter(file, MIGRATIONS.length);
  const holdings = await readHoldings(sql);
  const shown = new Set(withFaces ? await photosInUse(sql) : []);
  const photoIds = (await services().photos.ids()).filter((id) => shown.has(id));
  // A face is about as much work as a game.
  const tablesShare = (holdings.games.length + 1) / (holdings.games.length + 1 + photoIds.length);
  const pages = await writePages(sql, writer, (share) => progress(share * tablesShare));
  for (const [at, id] of photoIds.entries()) {
    await writer.add(await services().photos.read(id));
    progress(tablesShare + ((1 - tablesShare) * (at + 1)) / photoIds.length);
  }

  const manifest: Manifest = {
    savedAt: Date.now(),
    contents: { ...contentsOf(holdings), games: holdings.games.length, faces: photoIds.length },
    damaged: holdings.damage.length,
    settings: JSON.stringify(settings),
    pages,
    photoIds,
  };
  await writer.add(JSON.stringify(manifest));
  await writer.end();
  return manifest.contents;
}
