import { ScrollView } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';

/** Scrolls a screen's content clear of the bottom bars. onRefresh returns a promise. */
export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...props
}) {
  const paddingBottom = useBottomInset() + spacing.section;
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}
