import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../themes';

/** Returns a pull-to-refresh control. It spins only for the user's pull, not for live refetches. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.accentText]}
      tintColor={colors.accentText}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
