import { ChangePortScreen } from '../screens/ChangePortScreen';
import { HomeScreen } from '../screens/HomeScreen';

/** Screens by route name. Metro evaluates a module when getComponent is first called. */
export const TAB_ROUTES = {
  Home: { getComponent: () => HomeScreen },
};

/**
 * path is the screen's portside:// link. hidesBottomBars leaves the bottom
 * edge to a composer or a form.
 */
export const DETAIL_ROUTES = {
  ChangePort: { getComponent: () => ChangePortScreen, hidesBottomBars: true },
};
