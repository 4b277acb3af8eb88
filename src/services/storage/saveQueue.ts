// Memory is the truth. Each change waits here until it is on disk, so any good save catches up on all.
import pLimit from 'p-limit';
import { create } from 'zustand';
import { services } from '..';
import { toast } from '../feedback/toast';
import type { Change } from './types';

type FileWrite = () => Promise<void>;

/** `unsaved` is true from a failed save until the next good one. */
export const useSaving = create<{ unsaved: boolean }>(() => ({ unsaved: false }));

const changes = new Map<string, Change>();
const fileWrites = new Map<string, FileWrite>();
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
  const files = await Promise.allSettled([...fileWrites].map(writeFile));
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
export function saveFile(key: string, write: FileWrite): void {
  fileWrites.set(key, write);
  saveSoon();
}

/** After the next good save, deletes the photos that no game or set-up shows. */
export function dropUnusedPhotos(): void {
  sweepDue = true;
  saveSoon();
}

/** What memory holds and the database doesn't yet, oldest first. */
export function unsavedChanges(): Change[] {
  return [...changes.values()];
}

/** For when memory is about to be emptied, or read afresh from the disk. */
export function forgetWaiting(): void {
  changes.clear();
  fileWrites.clear();
  sweepDue = false;
  useSaving.setState({ unsaved: false });
}
