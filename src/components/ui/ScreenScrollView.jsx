import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollToTopOnTabPress } from '../../navigation/tabPress';
import { spacing } from '../../theme/tokens';

/** Scrolls a screen's content clear of the bottom bars. onRefresh returns a promise. */
export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...props
}) {
  const paddingBottom = useBottomInset() + spacing.section;
  const scrollViewRef = useRef(null);
  useScrollToTopOnTabPress(() => scrollViewRef.current.scrollTo({ y: 0 }));
  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}
