import { BUNDLED_ROLES } from '../../../data/catalog';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../../engine/catalog';
import { inEnglish } from '../../../engine/messages';
import { enoughFor, labelsFor } from '../../../engine/scan';
import { labelSheetHtml, qrDrawing } from '../labelSheet';

const ownRole = buildCustomRole('custom-1', { ...BLANK_ROLE_FORM, name: '<img src=x>&"' });

it('fills numbered pages of 56 labels, with nothing else between them', () => {
  const labels = Array.from({ length: 57 }, () => ({
    code: 'DC-N39JGQPW',
    role: BUNDLED_ROLES.get('seer'),
  }));
  const outline = labelSheetHtml(labels, 'A4', inEnglish)
    .replace(/<figure>.*?<\/figure>/g, '#')
    .replace(/<header>[^]*?<span>(\S+ \/ \d+)<\/span><\/header>/g, '$1');
  expect(outline).toContain(
    `<body><section>1 / 2<main>${'#'.repeat(56)}</main></section><section>2 / 2<main>#</main></section></body>`,
  );
});

it('draws a square for each dark module of a code, inside its quiet zone', () => {
  const { path } = qrDrawing('DC-N39JGQPW');
  expect(path).toMatch(/^(M\d+ \d+h1v1h-1z)+$/);
  // The middle row of the finder pattern, which every QR symbol has at its top left.
  const row = Array.from({ length: 12 }, (_, x) => (path.includes(`M${x} 7h`) ? '#' : '.'));
  expect(row.join('')).toBe('....#.###.#.');
  expect(
    labelSheetHtml([{ code: 'DC-N39JGQPW', role: BUNDLED_ROLES.get('seer') }], 'A4', inEnglish),
  ).toContain(`<path d="${path}"/>`);
});

it('keeps a custom name as text', () => {
  const html = labelSheetHtml(labelsFor(enoughFor([ownRole], 10)), 'A4', inEnglish);
  expect(html).toContain('&#60;img src=x&#62;&#38;&#34;');
  expect(html).not.toContain('<img');
});
