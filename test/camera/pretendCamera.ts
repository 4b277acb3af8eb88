import type { Page } from '@playwright/test';
import type { Picture } from './pictures';

export interface PretendCamera {
  /** Holds a picture in front of the lens, or nothing. Resolves with the page's clock at that moment. */
  show(picture: Picture | null): Promise<number>;
}

// A string, because tsx adds helpers to named functions that the page doesn't have.
const CANVAS_CAMERA = `{
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const context = canvas.getContext('2d');
  let held = null;
  const draw = () => {
    context.fillStyle = '#6b5b4b';
    context.fillRect(0, 0, 640, 480);
    // A hand is never quite still.
    if (held) context.drawImage(held, Math.round(4 * Math.sin(performance.now() / 170)), 0);
  };
  window.showToCamera = async (picture) => {
    let next = null;
    if (picture) {
      const image = Object.assign(new Image(), { src: 'data:image/svg+xml,' + encodeURIComponent(picture.svg) });
      await image.decode();
      next = new OffscreenCanvas(640, 480);
      Object.assign(next.getContext('2d'), { filter: 'blur(' + picture.blur + 'px)' }).drawImage(image, 0, 0);
    }
    held = next;
    draw();
    return performance.now();
  };
  if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia = async () => {
    const stream = canvas.captureStream();
    const [track] = stream.getTracks();
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    const frames = setInterval(() => (track.readyState === 'live' ? draw() : clearInterval(frames)), 80);
    return stream;
  };
}`;

const REFUSED_CAMERA = `if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia = async () => {
  throw new DOMException('Permission denied', 'NotAllowedError');
};`;

async function runNowAndOnReload(page: Page, script: string): Promise<void> {
  await page.addInitScript(script);
  await page.evaluate(`${script}; undefined`);
}

/** Gives the page a camera that sees what it is shown. Decoding and reading stay the app's own. */
export async function pretendCamera(page: Page): Promise<PretendCamera> {
  await page.context().grantPermissions(['camera']);
  await runNowAndOnReload(page, CANVAS_CAMERA);
  return { show: (picture) => page.evaluate(`showToCamera(${JSON.stringify(picture)})`) };
}

export function refuseCamera(page: Page): Promise<void> {
  return runNowAndOnReload(page, REFUSED_CAMERA);
}
