import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { textWidth } from '../../../theme';

/** As much of the text's start as fits in `ems` with an ellipsis and this ending. */
function cutBefore(ending: string, text: string, ems: number): string {
  const letters = [...splitGraphemes(text)];
  const shortened = (): string => `${letters.join('').trimEnd()}…${ending}`;
  while (letters.length > 1 && textWidth(shortened()) > ems) letters.pop();
  return shortened();
}

export function shorten(text: string, ems: number): string {
  return textWidth(text) <= ems ? text : cutBefore('', text, ems);
}

/** The first letters in which a name differs from the one that is most like it. */
function tellingPart(name: string, others: readonly string[]): string {
  const letters = [...splitGraphemes(name)];
  const isOwn = (_: string, at: number): boolean =>
    !others.some((other) => other.startsWith(letters.slice(0, at + 1).join('')));
  const from = letters.findIndex(isOwn);
  const rest = from < 0 ? [] : letters.slice(from).filter((letter) => letter !== ' ');
  return rest.slice(0, 2).join('');
}

/** The names in seat order, each short enough for a tile and unlike every other: "Chris…A" and "Chris…B". */
export function shortNames(names: readonly string[], ems: number): string[] {
  const cut = names.map((name) => shorten(name, ems));
  const shown = names.map((name, seat) => {
    const start = cut[seat] === name ? null : cut[seat]?.slice(0, -1);
    const alike = start ? names.filter((other) => other !== name && other.startsWith(start)) : [];
    if (alike.length === 0) return cut[seat] ?? name;
    return cutBefore(/\d{1,2}$/.exec(name)?.[0] ?? tellingPart(name, alike), name, ems);
  });
  return shown.map((text, seat) =>
    textWidth(text) <= ems && shown.indexOf(text) === shown.lastIndexOf(text)
      ? text
      : cutBefore(`#${seat + 1}`, names[seat] ?? '', ems),
  );
}
