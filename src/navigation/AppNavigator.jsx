import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { meQuery } from '../api/me';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { QueryView } from '../components/ui/QueryView';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { PortSetupScreen } from '../screens/PortSetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useSessionStore } from '../session/sessionStore';
import { navigationRef } from './actions';
import { useLinkListener } from './links';
import { MainNavigator } from './MainNavigator';
import { removeAllOverlays } from './overlayStore';

function SignedInContent() {
  const query = useQuery(meQuery);
  const me = query.data;
  if (!me) {
    return (
      <View style={styles.centered}>
        <QueryView query={query} subject="your account" />
      </View>
    );
  }
  if (!me.displayName) {
    return <DisplayNameScreen />;
  }
  return me.port ? <MainNavigator /> : <PortSetupScreen />;
}

export function AppNavigator({ children }) {
  useLinkListener();
  const theme = useTheme();
  const status = useSessionStore(state => state.status);
  if (status === 'restoring') {
    return null;
  }
  return (
    <View style={styles.fill}>
      <ErrorBoundary onRetry={removeAllOverlays}>
        {/* The key discards the navigation state of the previous session. */}
        <NavigationContainer key={status} ref={navigationRef} theme={theme}>
          {status === 'signedIn' ? <SignedInContent /> : <SignInScreen />}
        </NavigationContainer>
      </ErrorBoundary>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flex: 1, justifyContent: 'center' },
});
