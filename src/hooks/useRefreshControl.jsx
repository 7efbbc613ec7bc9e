import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useConnectionStore } from '../api/connectionStore';
import { useColors } from '../theme/useColors';

/** Returns a pull-to-refresh control that spins only for the user's own pull. */
export function useRefreshControl(refetch) {
  const colors = useColors();
  const isConnected = useConnectionStore(state => state.isConnected);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    refetch && (
      <RefreshControl
        // Offline, refetch stays pending until the connection returns.
        refreshing={isRefreshing && isConnected}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
