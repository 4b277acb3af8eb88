import type { ComponentType } from 'react';

export interface NameReader {
  /** The most prominent line of text in a picture, or null. Rejects when the reader cannot run at all. */
  read(uri: string): Promise<string | null>;
}

export interface Printer {
  /** Opens the print dialog. Resolving doesn't mean that anything was printed. */
  print(html: string, paper: { widthMm: number; heightMm: number }): Promise<void>;
}

/** The files that taking and cropping a picture leave in the cache. */
export interface ScratchPictures {
  discard(uri: string): void;
  /** Deletes what a force-quit left behind. */
  discardAll(): void;
}

export interface CodeDecoderProps {
  active: boolean;
  /** What the camera sees now, as a base64 JPEG; null when it can't take a picture. */
  takeStill: () => Promise<string | null>;
  onCode: (code: string) => void;
  onFailure: () => void;
}

export interface ScanningServices {
  nameReader: NameReader;
  printer: Printer;
  scratchPictures: ScratchPictures;
  /** Mounted unseen beside the camera, to decode what its live scanner can't. */
  CodeDecoder: ComponentType<CodeDecoderProps>;
  openSystemSettings: () => Promise<void>;
}
