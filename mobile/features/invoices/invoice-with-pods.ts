import {
  type Enclosure,
  enclosureCalls,
  PODS_IN_A_CALL,
  PODS_IN_A_FILE,
  type PodCoverage,
} from '@lorrybook/domain/customers/enclosure-calls';
import { invoiceWithPodsPaper } from '@lorrybook/domain/documents/invoice-with-pods';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { read } from '@/api/client';
import { sharePaper } from '@/platform/print';

/** One file, whose proofs start after the first `first`. */
export async function shareInvoiceWithPods(
  invoice: InvoiceDetail,
  coverage: PodCoverage,
  first: number
): Promise<void> {
  const end = Math.min(first + PODS_IN_A_FILE, coverage.podCount);
  const params = { id: invoice.id };
  const pods: Enclosure[] = [];
  for (let skip = first; skip < end; skip += PODS_IN_A_CALL)
    pods.push(
      ...(await read(enclosureCalls.pictures, { params, query: { skip } })).items
    );
  await sharePaper(invoiceWithPodsPaper(invoice, coverage, pods, first));
}
