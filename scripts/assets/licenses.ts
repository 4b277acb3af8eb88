// The About screen's licenses: our dependencies, and every other package that ends up in a phone bundle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { dependencies } from '../../package.json';
import { exportForPhone } from '../phoneExport';
import { ROOT } from '../project';

const PACKAGE_FOLDER = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d{4}).*$/gim;

/** Its drawings ship as a font, and it comes with no license file. */
const EMBLEMS_PACKAGE = '@iconify-json/game-icons';
const EMBLEMS_CREDIT = `The emblems are by Lorc, Delapouite and the other artists of https://game-icons.net, where each
  drawing names its maker. Duskcaller colors them and sets them as a font.

  They are published under the Creative Commons Attribution 3.0 license: https://creativecommons.org/licenses/by/3.0/`;

function shippedFolders(): string[] {
  const inputs = [...exportForPhone('ios').inputs, ...exportForPhone('android').inputs];
  const direct = [...Object.keys(dependencies), EMBLEMS_PACKAGE].map((name) => `/node_modules/${name}`);
  const bundled = inputs.flatMap(
    (file) => (file.startsWith('/node_modules/') && PACKAGE_FOLDER.exec(file)?.[0]) || [],
  );
  return [...new Set([...bundled, ...direct])].map((folder) => path.join(ROOT, folder));
}

function licenseText(folder: string): string {
  if (folder.endsWith(path.normalize(EMBLEMS_PACKAGE))) return EMBLEMS_CREDIT;
  return readdirSync(folder)
    .filter((name) => /^licen[cs]e/i.test(name))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    .join('\n\n');
}

function reflow(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

export async function listLicenses(): Promise<Record<string, string>> {
  // Most packages share their terms word for word, so each text is kept once.
  const texts: string[] = [];
  const packages = new Map<string, object>();
  for (const folder of shippedFolders().sort()) {
    const { name, license } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
    const whole = licenseText(folder);
    const terms = reflow(whole.replace(COPYRIGHT_LINE, '')) || `Published under the ${license} license.`;
    if (!texts.includes(terms)) texts.push(terms);
    const copyright = (whole.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
    packages.set(name, { name, license, copyright, text: texts.indexOf(terms) });
  }
  const json = JSON.stringify({
    packages: [...packages.keys()].sort().map((name) => packages.get(name)),
    texts,
  });
  return { 'licenses.json': await format(json, { ...(await resolveConfig(__filename)), parser: 'json' }) };
}
