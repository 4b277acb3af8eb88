// Measures text by the advance widths in the app's font files, without kerning.
import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { PixelRatio, StyleSheet } from 'react-native';
import { fonts } from '../../../src/theme/type';

function readFont(family: string) {
  const [name, weight] = family.split('_');
  const file = require.resolve(`@expo-google-fonts/${name.toLowerCase()}/${weight}/${family}.ttf`);
  return parse(Uint8Array.from(readFileSync(file)).buffer);
}

const FONTS = new Map(Object.values(fonts).map((family) => [family, readFont(family)]));
const USUAL_LINE_HEIGHT = 1.26;

/** Icons, emoji and Chinese are about square. */
function emsOf(character: string, family: string) {
  const font = FONTS.get(family);
  return font?.charToGlyphIndex(character) ? font.charToGlyph(character).advanceWidth / font.unitsPerEm : 1;
}

const DEFAULTS = { fontSize: 14, letterSpacing: 0, allowFontScaling: true, maxFontSizeMultiplier: Infinity };

function glyphsOf({ props, children }, inherited = DEFAULTS) {
  const {
    allowFontScaling = inherited.allowFontScaling,
    maxFontSizeMultiplier = inherited.maxFontSizeMultiplier,
  } = props;
  const style = { ...inherited, ...StyleSheet.flatten(props.style), allowFontScaling, maxFontSizeMultiplier };
  const {
    fontFamily,
    fontSize,
    letterSpacing,
    textTransform,
    lineHeight = fontSize * USUAL_LINE_HEIGHT,
  } = style;
  const scale = allowFontScaling ? Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier) : 1;
  return (children ?? []).flatMap((child) =>
    typeof child === 'string'
      ? Array.from(textTransform === 'uppercase' ? child.toUpperCase() : child, (character) => ({
          character,
          width: emsOf(character, fontFamily) * fontSize * scale + letterSpacing,
          height: lineHeight * scale,
        }))
      : glyphsOf(child, style),
  );
}

/** Lines break after a space or a hyphen, and inside a word that is wider than the room. */
function lineWidths(glyphs, room: number) {
  const widths = [];
  let [line, word] = [0, 0];
  for (const { character, width } of glyphs) {
    if (character === '\n') {
      widths.push(line + word);
      [line, word] = [0, 0];
      continue;
    }
    if (character !== ' ' && line + word > 0 && line + word + width > room) {
      widths.push(line || word);
      [line, word] = [0, line && word];
    }
    word += width;
    if (character === ' ' || character === '-') [line, word] = [line + word, 0];
  }
  return [...widths, line + word];
}

const ROUNDING = 0.01;

/** For a Text or a TextInput: the size of its words in a given width, which is NaN when it has no limit. */
export function textMeasurer({ type, props, children }) {
  const field = type === 'TextInput';
  const glyphs = glyphsOf({
    props,
    children: field ? [props.value || props.defaultValue || props.placeholder || ' '] : children,
  });
  const lineHeight = glyphs.reduce((tallest, { height }) => Math.max(tallest, height), 0);
  const mostLines = field && !props.multiline ? 1 : props.numberOfLines || Infinity;
  return (width: number) => {
    const room = Number.isNaN(width) ? Infinity : width;
    const lines = lineWidths(glyphs, room + ROUNDING);
    return {
      width: Math.min(room, Math.max(...lines)),
      height: Math.min(lines.length, mostLines) * lineHeight,
    };
  };
}
