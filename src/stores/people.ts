import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { cleanText } from '../engine/names';
import {
  directoryOf,
  freeName,
  peopleOf,
  personNamed,
  type Directory,
  type Person,
  type PersonRecord,
} from '../engine/people';
import { services } from '../services';
import { newId } from '../services/entropy';
import { toast } from '../services/feedback/toast';
import { reportDamage } from '../services/storage/reportDamage';
import { saveChange, unsavedChanges } from '../services/storage/saveQueue';
import type { Figures } from '../services/storage/types';
import { t } from '../services/words';

interface People {
  /** People are read when they are first needed, so that the start doesn't grow with them. */
  loaded: boolean;
  records: ReadonlyMap<string, PersonRecord>;
  directory: Directory;
  /** The latest photo under each id, oldest first. */
  faces: readonly { personId: string; photoId: string }[];
  /** The ids of those who played the last game, clockwise. Null until it is first read. */
  lastTable: readonly string[] | null;
}

const UNREAD: People = {
  loaded: false,
  records: new Map(),
  directory: directoryOf(new Map()),
  faces: [],
  lastTable: null,
};

export const usePeople = create<People>(() => UNREAD);

/** Stands for the data that is open, so that an answer about data that has since been deleted is dropped. */
let opening: { loading?: Promise<void> } = {};

export function unloadPeople(): void {
  opening = {};
  usePeople.setState(UNREAD);
}

/** Counts the games that are waiting to be saved too. A read that fails is reported, and gives null. */
export async function readFigures<T>(read: (figures: Figures) => Promise<T>): Promise<T | null> {
  const askedIn = opening;
  try {
    const answer = await read(services().repository.figures(unsavedChanges()));
    return askedIn === opening ? answer : null;
  } catch {
    toast.error(t('storage.gamesUnread'));
    return null;
  }
}

export function showPeople(records: People['records']): void {
  usePeople.setState({ loaded: true, records, directory: directoryOf(records) });
}

async function readPeople(): Promise<void> {
  const erased = unsavedChanges().some((change) => change.place === 'everything');
  if (erased) return usePeople.setState({ loaded: true });
  const askedIn = opening;
  const stored = await readFigures(() => services().repository.readPeople());
  if (stored) {
    showPeople(stored.records.people);
    reportDamage(stored);
  } else askedIn.loading = undefined;
}

export function loadPeople(): Promise<void> {
  return (opening.loading ??= readPeople());
}

/** Brings the faces and the last table up to date with the games. */
export async function refreshPeople(): Promise<void> {
  const [, seen] = await Promise.all([
    loadPeople(),
    readFigures(async (figures) => ({
      faces: await figures.faces(),
      lastTable: await figures.lastTable(null),
    })),
  ]);
  if (seen) usePeople.setState(seen);
}

export function knownAs(name: string): Person | undefined {
  return personNamed(usePeople.getState().directory, name);
}

/** Their photo from the latest game that still has one. */
export function faceOf({ ids }: Person, { faces } = usePeople.getState()): string | null {
  return faces.findLast(({ personId }) => ids.includes(personId))?.photoId ?? null;
}

/** A null record removes that person. */
export function savePerson(id: string, record: PersonRecord | null): void {
  const records = new Map(usePeople.getState().records);
  if (record) records.set(id, record);
  else if (!records.delete(id)) return;
  saveChange({ place: 'people', key: id, value: record });
  usePeople.setState({ records, directory: directoryOf(records) });
}

/** A name that is taken gets a number. */
export function addPerson(name: string, id = newId()): string {
  const taken = usePeople.getState().directory.byNameKey;
  savePerson(id, { name: freeName(cleanText(name), taken), mergedIds: [] });
  return id;
}

/** Makes the games that point to these ids count for `person`. */
export function mergeIds({ id, ids }: Person, others: readonly string[]): void {
  const kept = usePeople.getState().records.get(id);
  if (!kept) return;
  savePerson(id, { ...kept, mergedIds: [...ids.slice(1), ...others] });
  for (const other of others) savePerson(other, null);
}

/** Everyone's names, with the last game's first, in seat order. */
export function useKnownNames(): string[] {
  const { directory, lastTable } = usePeople();
  useEffect(() => void refreshPeople(), []);
  return useMemo(
    () =>
      [...new Set([...peopleOf(directory, lastTable ?? []), ...directory.everyone])].map(({ name }) => name),
    [directory, lastTable],
  );
}
