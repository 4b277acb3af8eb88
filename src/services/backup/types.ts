/** Why a backup was not saved, or a file not restored. */
export type Refusal =
  | 'notOurs'
  | 'newer'
  | 'cutShort'
  | 'edited'
  | 'tooBig'
  | 'unreadable'
  | 'unsavedChanges'
  | 'tooMuchToSave'
  | 'notWritten'
  | 'notRestored';

export class BackupRefused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal);
    this.refusal = refusal;
  }
}

/** Hears how much is done, from 0 to 1. It stops the work by throwing. */
export type Progress = (share: number) => void;

export interface NewFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  finish(): Promise<void>;
  /** Leaves no part of the file. */
  discard(): Promise<void>;
}

export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** Both ask the moderator to pick, and give null if they cancel. */
export interface BackupFiles {
  create(name: string): Promise<NewFile | null>;
  pick(): Promise<PickedFile | null>;
}
