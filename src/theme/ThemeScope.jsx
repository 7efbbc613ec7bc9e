import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { themes } from './themes';

/** Fixes the theme of its children, for content that lies on artwork. */
export function ThemeScope({ name, children }) {
  return (
    <PaperThemeProvider theme={themes[name]}>{children}</PaperThemeProvider>
  );
}
