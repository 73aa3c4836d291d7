import { issuerCalls } from '@lorrybook/domain/company/issuers';
import { useCall } from '@/api/queries';

/** The company's first. It is empty for a firm with one, which has nothing to choose. */
export function useGstins(): string[] {
  const items = useCall(issuerCalls.list, {}).data?.items ?? [];
  return items.length > 1 ? items.map(({ gstin }) => gstin) : [];
}
