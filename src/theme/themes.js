import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { applyOpacity, palettes } from './palettes';
import { fonts } from './tokens';

// Each weight is its own font file, so fontWeight must not embolden it again.
const createFont = fontFamily => ({ fontFamily, fontWeight: '400' });

/** Builds the one theme object that Paper, React Navigation and our components read. */
function createTheme(palette, baseTheme) {
  const { background, surface, onSurface, onSurfaceVariant } = palette;
  const onAccent = baseTheme.dark ? background : surface;
  const divider = applyOpacity(onSurface, 0.11);
  const inversePalette = baseTheme.dark ? palettes.light : palettes.dark;
  // The dark theme's own background would not set a sheet apart from the screen.
  const backdropColor = baseTheme.dark ? '#000000' : palettes.dark.background;
  return {
    ...baseTheme,
    fonts: {
      ...configureFonts({
        config: { ...createFont(fonts.regular), letterSpacing: 0 },
      }),
      regular: createFont(fonts.regular),
      medium: createFont(fonts.medium),
      bold: createFont(fonts.semibold),
      heavy: createFont(fonts.bold),
    },
    colors: {
      ...baseTheme.colors,
      ...palette,
      divider,
      onBackground: onSurface,
      onPrimary: onAccent,
      onSecondary: onAccent,
      onError: onAccent,
      onPrimaryContainer: palette.primary,
      onSecondaryContainer: palette.secondary,
      surfaceVariant: applyOpacity(onSurface, 0.08),
      surfaceDisabled: divider,
      onSurfaceDisabled: applyOpacity(onSurfaceVariant, 0.7),
      outline: applyOpacity(onSurface, 0.26),
      outlineVariant: divider,
      inverseSurface: onSurface,
      inverseOnSurface: background,
      inversePrimary: inversePalette.primary,
      backdrop: applyOpacity(backdropColor, 0.6),
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
      // React Navigation's names.
      card: surface,
      text: onSurface,
      border: divider,
      notification: palette.primary,
    },
  };
}

export const themes = {
  light: createTheme(palettes.light, MD3LightTheme),
  dark: createTheme(palettes.dark, MD3DarkTheme),
  rose: createTheme(palettes.rose, MD3LightTheme),
};
