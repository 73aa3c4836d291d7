import { FileText } from '@icons/FileText';
import { Tags } from '@icons/Tags';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { logoCalls } from '@lorrybook/domain/company/logo';
import {
  type LabelRange,
  labelCount,
  labelRangeSchema,
  labelsPaper,
  MAX_LABELS_A_PRINT,
} from '@lorrybook/domain/documents/labels';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  FormSheet,
  Group,
  NumberField,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { lorryReceiptOf, printOrShare } from '@/features/bookings/printing';
import { Shortcut } from './Shortcut';

interface PaperProps {
  booking: ConsignmentDetail;
}

export function LabelsButton({ booking }: PaperProps): ReactNode {
  const me = useMe();
  const count = labelCount(booking);
  const [choosing, setChoosing] = useState(false);
  // Where the next batch of a large consignment starts.
  const [next, setNext] = useState(1);
  const { run, busy } = useAction((range?: LabelRange) =>
    printOrShare(labelsPaper(booking, me, range))
  );
  return (
    <>
      <Shortcut
        icon={Tags}
        label={count === 1 ? 'Label' : 'Labels'}
        busy={busy}
        onPress={() => (count > MAX_LABELS_A_PRINT ? setChoosing(true) : run())}
      />
      {choosing && (
        <LabelRangeSheet
          count={count}
          first={next}
          onClose={() => setChoosing(false)}
          onPrint={(range) => {
            setNext(range.last < count ? range.last + 1 : 1);
            void run(range);
          }}
        />
      )}
    </>
  );
}

interface LabelRangeSheetProps {
  count: number;
  first: number;
  onPrint: (range: LabelRange) => void;
  onClose: () => void;
}

function LabelRangeSheet({
  count,
  first,
  onPrint,
  onClose,
}: LabelRangeSheetProps): ReactNode {
  const last = Math.min(count, first + MAX_LABELS_A_PRINT - 1);
  const form = useSchemaForm(labelRangeSchema(count), { first, last });
  return (
    <FormSheet
      title="Which labels?"
      action="Print labels"
      form={form}
      onSave={onPrint}
      onClose={onClose}
    >
      <Group
        note={`This booking has ${countOf(count, 'package')}. Up to ${MAX_LABELS_A_PRINT} labels print at a time.`}
      >
        <NumberField control={form.control} name="first" label="From package" whole />
        <NumberField control={form.control} name="last" label="To package" whole />
      </Group>
    </FormSheet>
  );
}

export function LorryReceiptButton({ booking }: PaperProps): ReactNode {
  const me = useMe();
  const money = useCall(billingCalls.ofConsignment, { params: { id: booking.id } }).data;
  const id = booking.issued?.logoId ?? undefined;
  const logo = useCall(logoCalls.read, { query: { id } }, { enabled: Boolean(id) }).data;
  const { run, busy } = useAction(async () =>
    printOrShare(
      await lorryReceiptOf(booking, me, { money, logo: id ? logo : undefined })
    )
  );
  return <Shortcut icon={FileText} label="Lorry receipt" busy={busy} onPress={run} />;
}
