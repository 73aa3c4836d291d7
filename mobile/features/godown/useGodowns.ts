import { type Godown, godownCalls } from '@lorrybook/domain/godown/calls';
import { useCall } from '@/api/queries';

/** The firm's branches. Empty for a firm with one, which sees nothing of godowns. */
export function useGodowns(): Godown[] {
  const branches = useCall(godownCalls.list, {}).data?.items ?? [];
  return branches.length > 1 ? branches : [];
}
