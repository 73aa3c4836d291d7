import { FileText } from '@icons/FileText';
import { TriangleAlert } from '@icons/TriangleAlert';
import {
  enclosureCalls,
  PODS_IN_A_FILE,
  type PodCoverage,
} from '@lorrybook/domain/customers/enclosure-calls';
import { podRange } from '@lorrybook/domain/documents/invoice-with-pods';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { range } from '@lorrybook/domain/lists';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import {
  Banner,
  Body,
  Button,
  Group,
  LinkRow,
  Loaded,
  Sheet,
  useAction,
} from '@/components/kit';
import { shareInvoiceWithPods } from '@/features/invoices/invoice-with-pods';
import { useNav } from '@/navigation/useNav';

const MOST_LISTED = 20;

interface FileButtonProps {
  invoice: InvoiceDetail;
  coverage: PodCoverage;
  first: number;
}

function FileButton({ invoice, coverage, first }: FileButtonProps): ReactNode {
  const { podCount } = coverage;
  const share = useAction(() => shareInvoiceWithPods(invoice, coverage, first));
  const held =
    podCount > PODS_IN_A_FILE ? podRange(first, podCount) : countOf(podCount, 'POD');
  return (
    <Button
      icon={FileText}
      label={`PDF with ${held}`}
      busy={share.busy}
      onPress={share.run}
    />
  );
}

export function InvoicePodsSheet({
  invoice,
  onClose,
}: {
  invoice: InvoiceDetail;
  onClose: () => void;
}): ReactNode {
  const nav = useNav();
  const query = useCall(
    enclosureCalls.coverage,
    { params: { id: invoice.id } },
    { saved: false }
  );
  return (
    <Sheet title="Invoice with PODs" onClose={onClose}>
      <Loaded query={query}>
        {(coverage) => {
          const { missing, podCount } = coverage;
          return (
            <>
              {missing.length === 0 ? (
                <Body>Every consignment on this invoice has its POD.</Body>
              ) : (
                <Banner
                  icon={TriangleAlert}
                  title={`No POD for ${countOf(missing.length, 'consignment')}`}
                  message={
                    podCount > 0
                      ? 'The PDF says what is missing.'
                      : 'There is nothing to enclose yet.'
                  }
                />
              )}
              {range(0, podCount, PODS_IN_A_FILE).map((first) => (
                <FileButton key={first} {...{ invoice, coverage, first }} />
              ))}
              {missing.length > 0 && (
                <Group
                  title="Missing"
                  note={
                    missing.length > MOST_LISTED
                      ? `And ${missing.length - MOST_LISTED} more.`
                      : undefined
                  }
                >
                  {missing.slice(0, MOST_LISTED).map(({ id, number, isDelivered }) => (
                    <LinkRow
                      key={id}
                      label={number}
                      detail={
                        isDelivered
                          ? 'Delivered. Open it to add the POD'
                          : 'Not delivered yet'
                      }
                      onPress={() => nav.go('BookingDetail', { id })}
                    />
                  ))}
                </Group>
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
