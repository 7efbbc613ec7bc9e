import { useEffect } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { services } from '../services/registry';
import { useSettingsStore } from '../storage/settingsStore';
import { themes } from './themes';

function getColorScheme(themeName) {
  const theme = themes[themeName];
  if (!theme) {
    return 'unspecified';
  }
  return theme.dark ? 'dark' : 'light';
}

export function ThemeProvider({ children }) {
  const themeName = useSettingsStore(state => state.themeName);
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = themes[themeName] ?? systemTheme;

  // Native views follow this: the iOS keyboard and share sheet, and Android's navigation bar.
  useEffect(() => {
    services.appearance.setColorScheme(getColorScheme(themeName));
  }, [themeName]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
