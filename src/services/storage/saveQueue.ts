// Memory is the truth. Each change waits here until it is on disk, so any good save catches up on all.
import pLimit from 'p-limit';
import { create } from 'zustand';
import { services } from '..';
import { toast } from '../feedback/toast';
import { t } from '../words';
import type { Change } from './types';

type FileWrite = () => Promise<void>;

interface Saving {
  /** True from a failed save until the next good one. */
  unsaved: boolean;
  /** What could not be saved includes a delete, so that data is still on the disk. */
  undeleted: boolean;
}

export const useSaving = create<Saving>(() => ({ unsaved: false, undeleted: false }));

/** Grows with every change to what the database holds. */
export const useChangeCount = create<number>(() => 0);

const countChange = (): void => useChangeCount.setState((count) => count + 1);

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 8000;

const changes = new Map<string, Change>();
const fileWrites = new Map<string, FileWrite>();
const deletes = new WeakSet<Change>();
const inTurn = pLimit(1);
let sweepDue = false;
let compactionDue = false;
let timer: ReturnType<typeof setTimeout> | undefined;
let retryTimer: typeof timer;
let retryMs = FIRST_RETRY_MS;
let failureIsNews = false;

/** The board has its own mark, and a toast at every move would keep the banner's buttons covered. */
function saveSoon(isMove = false): void {
  failureIsNews ||= !(isMove && useSaving.getState().unsaved);
  // A task of its own, so that the tap is drawn first and all that it changed shares a transaction.
  timer ??= setTimeout(() => save(failureIsNews), 0);
}

/** Leaves an entry waiting if it was replaced while it was being written. */
function markWritten<T>(waiting: Map<string, T>, key: string, written: T): void {
  if (waiting.get(key) === written) waiting.delete(key);
}

async function writeFile([key, write]: [string, FileWrite]): Promise<void> {
  await write();
  markWritten(fileWrites, key, write);
}

async function writeChanges(): Promise<void> {
  const batch = [...changes];
  if (batch.length > 0) await services().repository.write(batch.map(([, change]) => change));
  for (const [key, change] of batch) markWritten(changes, key, change);
}

async function sweep(): Promise<void> {
  if (!sweepDue) return;
  const { repository, photos } = services();
  const inUse = await repository.photosInUse();
  // The database can only say which photos are in use while it matches memory.
  if (changes.size > 0) return;
  await photos.keepOnly(inUse);
  if (compactionDue) await repository.compact();
  sweepDue = changes.size > 0;
  compactionDue &&= sweepDue;
}

function noteOutcome(saving: Saving): void {
  useSaving.setState(saving);
  clearTimeout(retryTimer);
  if (saving.unsaved) retryTimer = setTimeout(saveQuietly, retryMs);
  retryMs = saving.unsaved ? Math.min(2 * retryMs, SLOWEST_RETRY_MS) : FIRST_RETRY_MS;
}

function succeeds(work: Promise<void>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}

async function catchUp(warn: boolean): Promise<boolean> {
  // Photos go first, so that a kill never leaves a row that names a photo not yet written.
  const files = await Promise.all([...fileWrites].map(writeFile).map(succeeds));
  const written = await succeeds(writeChanges());
  const swept = written && (await succeeds(sweep()));
  const unsaved = !swept || files.includes(false);
  const undeleted = written ? !swept : unsavedChanges().some((change) => deletes.has(change));
  noteOutcome({ unsaved, undeleted });
  if (unsaved && warn)
    toast.error(t('storage.couldNotSave'), t(undeleted ? 'storage.notDeletedYet' : 'storage.notSavedYet'));
  return !unsaved;
}

function save(warn: boolean): Promise<boolean> {
  clearTimeout(timer);
  timer = undefined;
  failureIsNews = false;
  return inTurn(() => catchUp(warn));
}

/** Writes all that is waiting, and tells whether it reached the disk. */
export function saveNow(): Promise<boolean> {
  return save(true);
}

/** As `saveNow`, but without telling again of a failure that the moderator knows of. */
export function saveQuietly(): Promise<boolean> {
  return save(failureIsNews);
}

/** Writes all that is waiting, and then holds back every save and sweep until `work` has ended. */
export function whileSavesWait<T>(work: (allSaved: boolean) => Promise<T>): Promise<T> {
  return inTurn(async () => work(await catchUp(false))).finally(countChange);
}

/** `isDelete`: the moderator asked for something to be gone, and must be told if it isn't. */
export function saveChange(change: Change, { isDelete = change.value === null } = {}): void {
  changes.set(`${change.place}/${change.key}`, change);
  if (isDelete) deletes.add(change);
  countChange();
  saveSoon(!isDelete && (change.place === 'games' || change.place === 'viewpoints'));
}

/** Queues a write outside the database. A later one with the same key takes its place. */
export function saveFile(key: string, write: FileWrite): void {
  fileWrites.set(key, write);
  saveSoon();
}

/** After the next good save, deletes the photos that no game or set-up shows. */
export function dropUnusedPhotos(): void {
  sweepDue = true;
  saveSoon();
}

/** As `dropUnusedPhotos`, and then leaves nothing in the database's file but its rows. */
export function dropAllTraces(): void {
  compactionDue = true;
  dropUnusedPhotos();
}

/** What memory holds and the database doesn't yet, oldest first. */
export function unsavedChanges(): Change[] {
  return [...changes.values()];
}

/** For when memory is about to be emptied. */
export function forgetWaiting(): void {
  changes.clear();
  fileWrites.clear();
  sweepDue = false;
  compactionDue = false;
  noteOutcome(useSaving.getInitialState());
}
