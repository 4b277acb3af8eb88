import { getRandomValues } from 'expo-crypto';

function randomBytes(count: number): Uint8Array {
  const bytes = new Uint8Array(count);
  getRandomValues(bytes);
  return bytes;
}

export function newId(): string {
  return Array.from(randomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Also its file's name. */
export function newPhotoId(): string {
  return `${newId()}.jpg`;
}

/** A 32-bit whole number, for `seededRandom`. */
export function newSeed(): number {
  return new DataView(randomBytes(4).buffer).getInt32(0);
}
