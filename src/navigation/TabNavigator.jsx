import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopBar } from '../components/nav/TopBar';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { TAB_ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.container, { paddingTop }]}>
      <TopBar />
      <OfflineBanner />
      {/* BottomBars draws the tab bar, so that it stays over detail screens. */}
      <Tabs.Navigator
        tabBar={() => null}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(TAB_ROUTES).map(([name, { getComponent }]) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
