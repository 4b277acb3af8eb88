import type { Printer } from '../../src/services/scanning/types';
import { t } from '../../src/services/words';

/** In a browser expo-print ignores the page that it is given, and prints the app's own screen. */
export const browserPrinter: Printer = {
  print: (html) =>
    new Promise((resolve) => {
      const frame = Object.assign(document.createElement('iframe'), {
        title: t('scan.sheet.title'),
        srcdoc: html,
      });
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
      frame.onload = (): void => {
        frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    }),
};
