import { QueryClientProvider } from '@tanstack/react-query';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { SnackbarHost } from './src/components/ui/SnackbarHost';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ThemeProvider } from './src/theme/ThemeProvider';

export default function App({ safeAreaMetrics = initialWindowMetrics }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            {/* Edge-to-edge windows do not resize for the keyboard on Android either. */}
            <KeyboardAvoidingView behavior="padding" style={styles.root}>
              <AppNavigator>
                <SnackbarHost />
              </AppNavigator>
            </KeyboardAvoidingView>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
