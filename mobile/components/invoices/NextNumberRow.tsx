import { ListOrdered } from '@icons/ListOrdered';
import {
  type InvoiceSeries,
  invoiceCalls,
  nextNumberSchema,
} from '@lorrybook/domain/invoices/calls';
import { type ReactNode, useState } from 'react';
import { setInvoiceSeries } from '@/actions/invoices';
import { useCall } from '@/api/queries';
import {
  Body,
  FormSheet,
  Group,
  LinkRow,
  NumberField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';

function NextNumberSheet({
  gstin,
  series,
  onClose,
}: {
  gstin: string | undefined;
  series: InvoiceSeries;
  onClose: () => void;
}): ReactNode {
  const form = useSchemaForm(nextNumberSchema, { nextSequence: series.nextSequence });
  return (
    <FormSheet
      title="Next invoice number"
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        const { nextNumber } = await setInvoiceSeries(gstin, body);
        toastDone(`The next invoice is ${nextNumber}`);
      }}
    >
      <Body color="$inkSoft">
        To carry on from your old books, enter the number that comes next there. It can
        only go up, and starts again at 1 each April.
      </Body>
      <Group>
        <NumberField
          whole
          autoFocus
          control={form.control}
          name="nextSequence"
          label="Next number"
        />
      </Group>
    </FormSheet>
  );
}

/** For a branch's GSTIN or, with none, the company's. */
export function NextNumberRow({ gstin }: { gstin?: string }): ReactNode {
  const series = useCall(invoiceCalls.series, { query: { gstin } }).data;
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={ListOrdered}
        label="Next number"
        value={series?.nextNumber}
        disabled={!series}
        onPress={() => setOpen(true)}
      />
      {open && series && (
        <NextNumberSheet gstin={gstin} series={series} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
