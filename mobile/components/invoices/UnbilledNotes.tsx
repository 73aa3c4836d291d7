import type { UnbilledTotal } from '@lorrybook/domain/invoices/billing-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf, someOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** Freight that is on no issued invoice, and that Bill everyone will not reach. */
export function UnbilledNotes({ total }: { total: UnbilledTotal }): ReactNode {
  const nav = useNav();
  const { arrivedCount, draftCount } = total;
  const oldestDraft = draftCount > 0 && total.drafts[0];
  return (
    <>
      {arrivedCount > 0 && (
        <Banner
          title={`${countOf(arrivedCount, 'consignment waits', 'consignments wait')} for delivery`}
          message={`${someOf(total.arrivedNumbers, arrivedCount)}: ${formatRupees(total.arrivedPaise)} before GST. Goods that have arrived can be invoiced once they are delivered.`}
        />
      )}
      {oldestDraft && (
        <Banner
          title={`${countOf(draftCount, 'saved draft')} not yet issued`}
          message={`${someOf(
            total.drafts.map(({ partyName }) => partyName),
            draftCount
          )}: ${formatRupees(total.draftPaise)} before GST. A draft is in no return.`}
          action={{
            label: 'Open',
            onPress: () => nav.go('InvoiceDetail', { id: oldestDraft.id }),
          }}
        />
      )}
    </>
  );
}
