import { FileText } from '@icons/FileText';
import { Tags } from '@icons/Tags';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import {
  type LabelRange,
  labelCount,
  labelRangeSchema,
  labelsPaper,
  MAX_LABELS_A_PRINT,
} from '@lorrybook/domain/documents/labels';
import { lorryReceiptPaper } from '@lorrybook/domain/documents/lorry-receipt';
import type { Paper } from '@lorrybook/domain/documents/paper';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { read } from '@/api/client';
import { isOnline } from '@/api/connection';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  chooseAction,
  FormSheet,
  Group,
  NumberField,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { printPaper, sharePaper } from '@/platform/print';
import { Shortcut } from './Shortcut';

interface PaperProps {
  booking: ConsignmentDetail;
}

/** A browser's print dialog also saves a PDF, so only a phone has to ask. */
async function printOrShare(paper: Paper): Promise<void> {
  if (Platform.OS === 'web') return printPaper(paper);
  const choice = await chooseAction({
    title: paper.title,
    actions: [{ label: 'Print' }, { label: 'Share as PDF' }],
  });
  if (choice !== null) await (choice === 0 ? printPaper : sharePaper)(paper);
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
  const { company, publicUrl } = useMe();
  const input = { params: { id: booking.id } };
  const saved = useCall(billingCalls.ofConsignment, input).data;
  const { run, busy } = useAction(async () => {
    // Paper outlives the screen, so it gets the newest balance that can be had.
    const money =
      saved && !isOnline() ? saved : await read(billingCalls.ofConsignment, input);
    await printOrShare(lorryReceiptPaper({ booking, money, company, publicUrl }));
  });
  return <Shortcut icon={FileText} label="Lorry receipt" busy={busy} onPress={run} />;
}
