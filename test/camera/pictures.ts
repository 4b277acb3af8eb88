// What the pretend camera can be shown, each as an SVG image of 640×480.
import bwip from 'bwip-js';
import { readFileSync } from 'node:fs';
import { CARD_BACK_CODES } from '../../src/data/cardBacks';
import { qrDrawing } from '../../src/services/scanning/labelSheet';

const FONT = readFileSync(
  require.resolve('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
  'base64',
);

export interface Picture {
  svg: string;
  /** In pixels. */
  blur: number;
}

const picture = (content: string): Picture => ({
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="-320 -240 640 480">${content}</svg>`,
  blur: 0,
});

/** Card backs side by side and a little askew, each with one symbol in the middle. */
function cardBacks(symbols: string[]) {
  const cards = symbols.map(
    (symbol, place) => `<g transform="translate(${(place - (symbols.length - 1) / 2) * 300}) rotate(7)">
      <rect x="-135" y="-190" width="270" height="380" rx="18" fill="#2b1d3f" stroke="#b08d3c" stroke-width="8"/>
      <rect x="-88" y="-88" width="176" height="176" fill="#fff"/>
      ${symbol.replace('<svg', '<svg x="-74" y="-74" width="148" height="148"')}</g>`,
  );
  return picture(cards.join(''));
}

export const labelCode = (roleId: string, copy = 0) =>
  CARD_BACK_CODES.filter((entry) => entry.roleId === roleId)[copy]!.code;

/** Cards with Duskcaller's own labels, drawn as the label sheet draws them. */
export const labeledCard = (...codes: string[]) =>
  cardBacks(
    codes
      .map(qrDrawing)
      .map(({ size, path }) => `<svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`),
  );

export const microQrCard = (text: string) => cardBacks([bwip.toSVG({ bcid: 'microqrcode', text })]);

/** A QR code that fills the frame, as on a poster. */
export const poster = (text: string) =>
  picture(`<rect x="-320" y="-240" width="640" height="480" fill="#fff"/>
    ${bwip.toSVG({ bcid: 'qrcode', text }).replace('<svg', '<svg x="-210" y="-210" width="420" height="420"')}`);

export const nameCard = (name: string) =>
  picture(`<style>@font-face { font-family: Card; src: url(data:font/ttf;base64,${FONT}) }</style>
    <g transform="rotate(-2)"><rect x="-300" y="-150" width="600" height="300" rx="10" fill="#f6f1e4"/>
    <text y="24" text-anchor="middle" font-family="Card" font-size="76" fill="#20242c">${name}</text></g>`);

export function face(seed: number) {
  const skin = ['#f2c9a5', '#c68a5b', '#8a5a3a', '#e5b48c'][seed % 4];
  const hair = ['#2a1a12', '#a4531f', '#d9b25a'][seed % 3];
  return picture(`<rect x="-320" y="-240" width="640" height="480" fill="hsl(${seed * 47} 30% 42%)"/>
    <ellipse cy="250" rx="190" ry="130" fill="hsl(${seed * 47 + 160} 55% 45%)"/>
    <circle cy="-30" r="122" fill="${hair}"/><ellipse cy="6" rx="98" ry="116" fill="${skin}"/>
    <circle cx="-38" cy="-12" r="10"/><circle cx="38" cy="-12" r="10"/>
    <path d="M-42 48q42 42 84 0" fill="none" stroke="#6b2a22" stroke-width="9" stroke-linecap="round"/>`);
}

export const blurred = (sharp: Picture): Picture => ({ ...sharp, blur: 14 });
