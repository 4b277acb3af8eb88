import { create } from 'zustand';
import { services } from '../services';
import { addedSettings } from '../services/backup/additions';
import type { Contents, Holdings } from '../services/backup/holdings';
import { openBackup, type Backup } from '../services/backup/manifest';
import { addBackup } from '../services/backup/restore';
import { writeBackup } from '../services/backup/save';
import { BackupRefused, type PickedFile, type Progress, type Refusal } from '../services/backup/types';
import { saveQuietly, unsavedChanges, whileSavesWait } from '../services/storage/saveQueue';
import type { Sql } from '../services/storage/sqlite/database';
import { clearAfterRestore, showLibrary } from './lifecycle';
import { usePastGames } from './pastGames';
import { refreshPeople, showPeople } from './people';
import { useSettings } from './settings';

export type Work = 'saving' | 'checking' | 'restoring';

export type BackupStep =
  | { kind: 'idle' | 'picking' }
  | { kind: 'working'; work: Work; percent: number }
  | { kind: 'refused'; work: Work; refusal: Refusal }
  | { kind: 'saved'; name: string; contents: Contents }
  /** `withSettings` is null when the backup would change no setting. */
  | { kind: 'preview'; file: PickedFile; backup: Backup; withSettings: boolean | null }
  | { kind: 'restored'; added: Contents; withSettings: boolean; leftOut: number };

const IDLE: BackupStep = { kind: 'idle' };

export const useBackup = create<{ step: BackupStep; stopping: boolean }>(() => ({
  step: IDLE,
  stopping: false,
}));

const FAILURES: Record<Work, Refusal> = {
  saving: 'notWritten',
  checking: 'unreadable',
  restoring: 'notRestored',
};

async function run(work: Work, task: (progress: Progress) => Promise<BackupStep>): Promise<void> {
  let shown: number | undefined;

  function progress(share: number): void {
    if (useBackup.getState().stopping) throw new Error('Stopped by the moderator');
    const percent = Math.floor(share * 100);
    if (percent !== shown) useBackup.setState({ step: { kind: 'working', work, percent } });
    shown = percent;
  }

  function failed(error: unknown): BackupStep {
    if (useBackup.getState().stopping) return IDLE;
    return {
      kind: 'refused',
      work,
      refusal: error instanceof BackupRefused ? error.refusal : FAILURES[work],
    };
  }

  useBackup.setState({ step: { kind: 'picking' } });
  const letSleep = services().display.keepAwake();
  const step = await task(progress).catch(failed);
  letSleep();
  useBackup.setState({ step, stopping: false });
}

/** Works on a database that holds all that memory does. */
function withSavedTables<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
  return whileSavesWait((allSaved) => {
    if (!allSaved) throw new BackupRefused('unsavedChanges');
    return services().repository.withTables(work);
  });
}

/** "duskcaller-2027-01-08-213005.backup", by the phone's clock. */
function fileName(): string {
  const now = new Date();
  const local = new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString();
  return `duskcaller-${local.slice(0, 19).replace('T', '-').replaceAll(':', '')}.backup`;
}

export async function saveBackup({ withFaces }: { withFaces: boolean }): Promise<void> {
  if (useBackup.getState().step !== IDLE) return;
  await run('saving', async (progress) => {
    const name = fileName();
    const file = await services().backupFiles.create(name);
    if (!file) return IDLE;
    try {
      progress(0);
      const choices = { settings: useSettings.getState(), withFaces };
      const contents = await withSavedTables((sql) => writeBackup(sql, file, choices, progress));
      return { kind: 'saved', name, contents };
    } catch (error) {
      await file.discard();
      throw error;
    }
  });
}

/** Asks for a file, checks it, and shows what it holds. */
export async function previewBackup(): Promise<void> {
  if (useBackup.getState().step !== IDLE) return;
  await run('checking', async (progress) => {
    const file = await services().backupFiles.pick();
    if (!file) return IDLE;
    try {
      progress(0);
      const backup = await openBackup(file, progress);
      const changesSettings = Object.keys(addedSettings(useSettings.getState(), backup.settings)).length > 0;
      // On a phone that has been played with, a default may be a choice.
      const isFresh = (await services().repository.listGames(1, unsavedChanges())).length === 0;
      return { kind: 'preview', file, backup, withSettings: changesSettings ? isFresh : null };
    } catch (error) {
      file.close();
      throw error;
    }
  });
}

export function chooseSettings(withSettings: boolean): void {
  const { step } = useBackup.getState();
  if (step.kind === 'preview') useBackup.setState({ step: { ...step, withSettings } });
}

/** Fills the stores from the database, with whatever changed in memory during the restore laid over it. */
function show({ decks, records }: Holdings): void {
  const tables = { ...records, decks: new Map(decks.map((deck) => [deck.id, deck])) };
  for (const { place, key, value } of unsavedChanges()) {
    if (place === 'everything') return;
    if (place === 'games') continue;
    const table: Map<string, unknown> = tables[place];
    if (value === null) table.delete(key);
    else table.set(key, value);
  }
  showLibrary({ decks: [...tables.decks.values()], records });
  showPeople(records.people);
}

export async function restoreBackup(): Promise<void> {
  const { step } = useBackup.getState();
  if (step.kind !== 'preview') return;
  const { file, backup } = step;
  const withSettings = step.withSettings ?? false;
  await run('restoring', async (progress) => {
    try {
      progress(0);
      return await withSavedTables(async (sql) => {
        const { holdings, ...outcome } = await addBackup(sql, backup, progress);
        const settings = useSettings.getState();
        if (withSettings) settings.update(addedSettings(settings, backup.settings));
        show(holdings);
        return { kind: 'restored', withSettings, ...outcome };
      });
    } finally {
      file.close();
      clearAfterRestore();
      await saveQuietly();
      await Promise.all([usePastGames.getState().refresh(), refreshPeople()]);
    }
  });
}

/** Closes whatever is shown. Work that is under way stops at its next step, and is undone. */
export function closeBackupStep(): void {
  const { step } = useBackup.getState();
  if (step.kind === 'preview') step.file.close();
  useBackup.setState(step.kind === 'working' ? { stopping: true } : { step: IDLE });
}
