// The Backup screen's download and upload.
import type { Download, FileChooser, Page } from '@playwright/test';
import { tap } from './fixtures';

export async function saveBackup(page: Page): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save a backup')]);
  return download;
}

export async function chooseBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Restore from a file')]);
  await chooser.setFiles(file);
}
