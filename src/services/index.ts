import type { FeedbackServices } from './feedback/types';
import type { ScanningServices } from './scanning/types';
import type { StorageServices } from './storage/types';
import type { SystemServices } from './system/types';

export type Services = StorageServices & FeedbackServices & ScanningServices & SystemServices;

let provided: Services | null = null;

/** The entry point calls this once, before anything is drawn. */
export function provideServices(all: Services): void {
  provided = all;
}

export function services(): Services {
  if (!provided) throw new Error('The entry point has not provided the services.');
  return provided;
}
