import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme/appearance';

/** Pull to refresh, which spins only for the user's own pull. Browsers have no such pull. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { inkSoft } = usePalette();
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={inkSoft} />
  );
}
