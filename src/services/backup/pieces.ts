// A backup as bytes: texts that are packed and checked one by one, so that no more than one is ever in memory.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { sumOf } from '../../engine/lists';
import { BackupRefused, type NewFile, type PickedFile, type Progress } from './types';

export const MOST_MEGABYTES = 500;
const MOST_BYTES = MOST_MEGABYTES * 1e6;
/** In code units, each of which takes up to three bytes. */
export const LONGEST_PIECE = 4e6;
const MOST_PIECE_BYTES = 4 * LONGEST_PIECE;
/** Each read or write can be a trip to another app, so they are few and large. */
const BLOCK_BYTES = 4e6;

const START = 'Duskcaller backup, format ';
const FORMAT_DIGITS = 4;
const HEADER_BYTES = START.length + FORMAT_DIGITS;
const END = 'End of the Duskcaller backup';
const LENGTH_BYTES = 4;
const DIGEST_BYTES = 32;

function joined(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(sumOf(parts, ({ length }) => length));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** It covers the digest before it, so no piece can be dropped or moved. */
async function nextDigest(before: Uint8Array, packed: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, joined([before, packed])));
}

export interface PieceWriter {
  add(text: string): Promise<void>;
  end(): Promise<void>;
}

/** It holds to the limits of `checkPieces`, so it writes no file that would be refused. */
export function pieceWriter(file: NewFile, format: number): PieceWriter {
  let last: Uint8Array = strToU8(START + String(format).padStart(FORMAT_DIGITS, '0'));
  const waiting = [last];
  let size = HEADER_BYTES;
  let written = 0;

  return {
    async add(text) {
      const packed = deflateSync(strToU8(text), { level: 1 });
      const length = new Uint8Array(LENGTH_BYTES);
      new DataView(length.buffer).setUint32(0, packed.length);
      last = await nextDigest(last, packed);
      waiting.push(length, packed, last);
      size += LENGTH_BYTES + packed.length + DIGEST_BYTES;
      if (text.length > LONGEST_PIECE || size + END.length > MOST_BYTES)
        throw new BackupRefused('tooMuchToSave');
      if (size - written < BLOCK_BYTES) return;
      await file.append(joined(waiting.splice(0)));
      written = size;
    },

    async end() {
      await file.append(joined([...waiting, strToU8(END)]));
      await file.finish();
    },
  };
}

type Read = PickedFile['read'];

function inBlocks(file: PickedFile): Read {
  let start = 0;
  let block: Uint8Array = new Uint8Array();
  return async (offset, length) => {
    if (offset < start || offset + length > start + block.length) {
      const wanted = Math.min(Math.max(length, BLOCK_BYTES), file.size - offset);
      const bytes = await file.read(offset, wanted).catch(() => null);
      if (bytes?.length !== wanted) throw new BackupRefused('unreadable');
      [start, block] = [offset, bytes];
    }
    return block.subarray(offset - start, offset - start + length);
  };
}

/** All that the size and the two ends of a file can tell. Gives its format. */
async function checkEnds(size: number, read: Read, latestFormat: number): Promise<number> {
  if (size > MOST_BYTES) throw new BackupRefused('tooBig');
  const header = strFromU8(await read(0, Math.min(size, HEADER_BYTES)), true);
  if (!START.startsWith(header.slice(0, START.length))) throw new BackupRefused('notOurs');
  const format = Number(header.slice(START.length));
  if (format > latestFormat) throw new BackupRefused('newer');
  const tailBytes = Math.min(size, 1000);
  const tail = strFromU8(await read(size - tailBytes, tailBytes), true);
  if (!tail.includes(END)) throw new BackupRefused('cutShort');
  if (!tail.endsWith(END) || !Number.isInteger(format) || format < 1) throw new BackupRefused('edited');
  return format;
}

/** Fed a little at a time, so that a piece which unpacks a thousandfold is stopped early. */
function unpack(packed: Uint8Array): string {
  const step = 16_000;
  const parts: Uint8Array[] = [];
  let size = 0;
  const inflate = new Inflate((part) => {
    size += part.length;
    if (size > MOST_PIECE_BYTES) throw new Error('The piece is too long');
    parts.push(part);
  });
  try {
    for (let at = 0; at < packed.length; at += step)
      inflate.push(packed.subarray(at, at + step), at + step >= packed.length);
  } catch {
    throw new BackupRefused('edited');
  }
  return strFromU8(joined(parts));
}

/** Reads one piece's text. */
export type Piece = () => Promise<string>;

/** Refuses a file unless each byte is as it was written. A piece is checked again when it is read. */
export async function checkPieces(
  file: PickedFile,
  latestFormat: number,
  progress: Progress,
): Promise<{ format: number; pieces: Piece[] }> {
  const read = inBlocks(file);
  const format = await checkEnds(file.size, read, latestFormat);
  const end = file.size - END.length;

  async function checked(
    offset: number,
    before: Uint8Array,
  ): Promise<{ packed: Uint8Array; own: Uint8Array; next: number }> {
    const length = new DataView(joined([await read(offset, LENGTH_BYTES)]).buffer).getUint32(0);
    const next = offset + LENGTH_BYTES + length + DIGEST_BYTES;
    if (length > MOST_PIECE_BYTES || next > end) throw new BackupRefused('edited');
    const bytes = await read(offset + LENGTH_BYTES, length + DIGEST_BYTES);
    const packed = bytes.subarray(0, length);
    const own = await nextDigest(before, packed);
    if (own.some((byte, at) => byte !== bytes[length + at])) throw new BackupRefused('edited');
    return { packed, own, next };
  }

  const pieces: Piece[] = [];
  let last: { own: Uint8Array; next: number } = {
    own: joined([await read(0, HEADER_BYTES)]),
    next: HEADER_BYTES,
  };
  while (last.next < end) {
    const { next: offset, own: before } = last;
    last = await checked(offset, before);
    pieces.push(async () => unpack((await checked(offset, before)).packed));
    progress(last.next / end);
  }
  return { format, pieces };
}
