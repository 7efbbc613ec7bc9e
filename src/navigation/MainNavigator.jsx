import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBars } from '../components/nav/BottomBars';
import { NotificationBanner } from '../components/notifications/NotificationBanner';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { OverlayHost } from '../overlays/OverlayHost';
import { getInitialTabParams } from './getInitialTabParams';
import { usePendingLink } from './links';
import { useHasOverlay } from './overlayStore';
import { DETAIL_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function MainLayout({ state, children }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasOverlay = useHasOverlay();
  const route = DETAIL_ROUTES[state.routes[state.index].name];
  const activeTabName = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home';

  return (
    <View style={styles.fill}>
      {/* Fabric would flatten this view between overlays, and re-parent the native stack each time. */}
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        {children}
        {!route?.hidesBottomBars && !isKeyboardVisible && (
          <BottomBars activeTabName={activeTabName} />
        )}
      </View>
      <OverlayHost />
      <NotificationBanner />
    </View>
  );
}

export function MainNavigator() {
  usePendingLink();
  const [initialTabParams] = useState(getInitialTabParams);
  return (
    <Stack.Navigator
      layout={props => <MainLayout {...props} />}
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        initialParams={initialTabParams}
      />
      {Object.entries(DETAIL_ROUTES).map(([name, { getComponent }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
