import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '@/components/kit/sheet/action-sheet';

/** Asks before Back, a tab or the browser takes the user away from unsaved work. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!unsaved) return;
    return navigation.addListener('beforeRemove', async (event) => {
      const { action } = event.data;
      if (action.payload && 'saved' in action.payload) return;
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(action);
    });
  }, [navigation, unsaved]);

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
