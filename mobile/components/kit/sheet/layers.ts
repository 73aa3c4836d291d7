import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether the caller is the latest to mount, of those that are still mounted. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}
