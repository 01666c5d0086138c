import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { BRAND_COLORS } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

/** A pull-to-refresh control that spins only for refreshes that the user started. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    // Offline, a refetch stays paused until the connection returns.
    setIsRefreshing(onlineManager.isOnline());
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={BRAND_COLORS.primary}
      colors={[BRAND_COLORS.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
