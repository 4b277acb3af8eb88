// The font and its glyphs are made by scripts/emblemFont.ts.
import createIconSet from '@expo/vector-icons/createIconSet';
import font from './Emblems.ttf';
import glyphs from './glyphs.json';

export const Emblems = createIconSet(glyphs, 'Emblems', font);
