import { encode } from 'uqr';
import { phrase, type Phrase, type Render } from '../../engine/messages';
import type { Label } from '../../engine/scan';

export const PAPERS = {
  A4: { widthMm: 210, heightMm: 297 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
};
export type Paper = keyof typeof PAPERS;

/** One grid fits both papers: A4 is the narrower, Letter the shorter. */
const COLUMNS = 7;
const LABELS_PER_PAGE = COLUMNS * 8;

// The margin is the page's own padding, because iOS ignores a margin set in `@page`.
const STYLE = `
body { margin: 0; color: #000; background: #fff; font: 7pt/1.1 Helvetica, Arial, sans-serif }
section { width: ${COLUMNS * 26}mm; margin: 0 auto; padding-top: 12mm }
section + section { break-before: page }
header { display: flex; gap: 3mm; height: 8mm; font-size: 9pt }
p { flex: 1; margin: 0 }
main { display: grid; grid-template-columns: repeat(${COLUMNS}, 26mm); grid-auto-rows: 30mm }
figure { margin: 0; padding: 0 1mm; overflow: hidden; text-align: center; overflow-wrap: anywhere }
svg { display: block; width: 20mm; height: 20mm; margin: 0 auto 1.2mm; border: 0.2mm dashed #999 }`;

/** A code's QR symbol as an SVG path, in a square of `size` units that includes the quiet zone. */
export function qrDrawing(code: string): { size: number; path: string } {
  const { data, size } = encode(code, { ecc: 'Q', border: 4 });
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return { size, path: modules.join('') };
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function labelHtml({ code, role }: Label, render: Render): string {
  const { size, path } = qrDrawing(code);
  const symbol = `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
  return `<figure>${symbol}<figcaption dir="auto">${escapeHtml(render(phrase('grammar.card', { role })))}</figcaption></figure>`;
}

export function pageCount(labels: readonly Label[]): number {
  return Math.ceil(labels.length / LABELS_PER_PAGE);
}

export function labelSheetHtml(labels: readonly Label[], paper: Paper, render: Render): string {
  const text = (said: Phrase): string => escapeHtml(render(said));
  const total = pageCount(labels);
  const pages = Array.from({ length: total }, (_, page) => {
    const onPage = labels.slice(page * LABELS_PER_PAGE, (page + 1) * LABELS_PER_PAGE);
    return `<section><header>
<b>${text(phrase('scan.sheet.title'))}</b><p>${text(phrase('scan.sheet.advice'))}</p>
<span>${text(phrase('scan.sheet.page', { page: page + 1, pages: total }))}</span></header><main>${onPage.map((label) => labelHtml(label, render)).join('')}</main></section>`;
  });
  return `<!doctype html><html lang="${text(phrase('system.languageTag'))}">
<head><meta charset="utf-8"><title>${text(phrase('scan.sheet.title'))}</title>
<style>@page { size: ${paper}; margin: 0 }${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
