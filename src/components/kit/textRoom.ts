import { PixelRatio } from 'react-native';
import { maxTextScale } from '../../theme';

/** The room that a control's label needs at the phone's text size, given what it needs at the usual one. */
export function textRoom(width: number): number {
  return width * Math.min(PixelRatio.getFontScale(), maxTextScale.control);
}
