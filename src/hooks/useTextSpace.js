import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;
const MIN_LARGE_FONT_SCALE = 1.4;

/** Describes the window relative to the text size. Large text makes any phone narrow and short. */
export function useTextSpace() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isTextLarge: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
