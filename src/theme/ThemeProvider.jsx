import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettingsStore } from '../storage/settingsStore';
import { themes } from './themes';

export function ThemeProvider({ children }) {
  const themeName = useSettingsStore(state => state.themeName);
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = themes[themeName] ?? systemTheme;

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
