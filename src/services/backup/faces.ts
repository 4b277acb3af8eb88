// A restored photo gets an id of the phone's own making, so no name from a file becomes a path.
import type { GameRecord } from '../../engine';
import { services } from '..';
import { newPhotoId } from '../entropy';
import type { Backup } from './manifest';
import { BackupRefused, type Progress } from './types';

export interface Faces {
  /** The seat with its photo's id on this phone; with none, unless the phone or the backup has the photo. */
  adopt<Seat extends { photoId: string | null }>(seat: Seat): Seat;
  /** Writes the photos of the seats that were adopted, and gives their number. */
  save(progress: Progress): Promise<number>;
}

function isBase64(text: string): boolean {
  return text.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(text.replace(/==?$/, ''));
}

export function facesOf({ faces }: Backup, onPhone: ReadonlySet<string>): Faces {
  const newIds = new Map<string, string>();

  return {
    adopt(seat) {
      const { photoId } = seat;
      if (photoId === null || onPhone.has(photoId)) return seat;
      if (faces.has(photoId) && !newIds.has(photoId)) newIds.set(photoId, newPhotoId());
      return { ...seat, photoId: newIds.get(photoId) ?? null };
    },

    async save(progress) {
      let saved = 0;
      for (const [oldId, read] of faces) {
        const id = newIds.get(oldId);
        if (id === undefined) continue;
        const jpegBase64 = await read();
        if (!isBase64(jpegBase64)) throw new BackupRefused('edited');
        await services().photos.save(id, jpegBase64);
        progress(++saved / newIds.size);
      }
      return saved;
    },
  };
}

export function withFacesAdopted({ setup, events, draft }: GameRecord, { adopt }: Faces): GameRecord {
  return {
    setup: { ...setup, seats: setup.seats.map(adopt) },
    events: events.map((event) =>
      event.fact.kind === 'joined'
        ? { ...event, fact: { ...event.fact, newcomer: adopt(event.fact.newcomer) } }
        : event,
    ),
    draft,
  };
}
