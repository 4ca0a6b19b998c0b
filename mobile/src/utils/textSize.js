// Sizes that follow the person's text size setting.
import { PixelRatio } from 'react-native';

/** A font's size, which grows to at most `most` times that. A phone's Text does both by itself. */
export const fontSizeOf = (size, _most) => size;

/** A length that holds text, and so grows with it. */
export const roomFor = (length) => length * PixelRatio.getFontScale();
