// Memory is the truth. Each change waits here until it is on disk, so any good save catches up on all.
import pLimit from 'p-limit';
import { create } from 'zustand';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import type { Change, SavedGame } from '../services/storage/types';

type Chore = () => Promise<void>;

/** `unsaved` is true from a failed save until the next good one. */
export const useSaving = create<{ unsaved: boolean }>(() => ({ unsaved: false }));

const changes = new Map<string, Change>();
const chores = new Map<string, Chore>();
const inTurn = pLimit(1);
let sweepDue = false;
let timer: ReturnType<typeof setTimeout> | undefined;
let failureIsNews = false;

/** The board has its own mark, and a toast at every move would keep the banner's buttons covered. */
function saveSoon(isMove = false): void {
  failureIsNews ||= !(isMove && useSaving.getState().unsaved);
  // A task of its own, so that the tap is drawn first and all that it changed shares a transaction.
  timer ??= setTimeout(() => save(failureIsNews), 0);
}

/** Leaves an entry waiting if it was replaced while it was being written. */
function settle<T>(waiting: Map<string, T>, key: string, written: T): void {
  if (waiting.get(key) === written) waiting.delete(key);
}

async function doChore([key, chore]: [string, Chore]): Promise<void> {
  await chore();
  settle(chores, key, chore);
}

async function writeChanges(): Promise<void> {
  const batch = [...changes];
  if (batch.length > 0) await services().repository.write(batch.map(([, change]) => change));
  for (const [key, change] of batch) settle(changes, key, change);
}

async function sweepPhotos(): Promise<void> {
  if (!sweepDue) return;
  const { repository, photos } = services();
  const inUse = await repository.photosInUse();
  // The database can only say which photos are in use while it matches memory.
  if (changes.size > 0) return;
  await photos.keepOnly(inUse);
  sweepDue = changes.size > 0;
}

async function catchUp(warn: boolean): Promise<boolean> {
  // Photos go first, so that a kill never leaves a row that names a photo not yet written.
  const files = await Promise.allSettled([...chores].map(doChore));
  const records = await Promise.allSettled([writeChanges().then(sweepPhotos)]);
  const saved = [...files, ...records].every((outcome) => outcome.status === 'fulfilled');
  useSaving.setState({ unsaved: !saved });
  if (!saved && warn) toast.error('Could not save', 'Nothing is lost while the app stays open.');
  return saved;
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

export function saveChange(change: Change): void {
  changes.set(`${change.place}/${change.key}`, change);
  saveSoon(change.place === 'games' && change.value !== null);
}

/** Queues a write outside the database. A later one with the same key takes its place. */
export function saveChore(key: string, chore: Chore): void {
  chores.set(key, chore);
  saveSoon();
}

/** After the next good save, deletes the photos that no game or set-up shows. */
export function dropUnusedPhotos(): void {
  sweepDue = true;
  saveSoon();
}

/** The games whose rows are behind memory, by id; null for one that is deleted. */
export function waitingGames(): Map<string, SavedGame | null> {
  const games = [...changes.values()].filter((change) => change.place === 'games');
  return new Map(games.map((change) => [change.key, change.value]));
}

/** For when memory is about to be emptied, or read afresh from the disk. */
export function forgetWaiting(): void {
  changes.clear();
  chores.clear();
  sweepDue = false;
  useSaving.setState({ unsaved: false });
}

/** True while the database still holds what "Delete all data" took from memory. */
export function isErasureWaiting(): boolean {
  return [...changes.values()].some((change) => change.place === 'everything');
}
