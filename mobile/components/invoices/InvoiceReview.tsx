import { Building2 } from '@icons/Building2';
import { Percent } from '@icons/Percent';
import type { TaxTreatment } from '@lorrybook/domain/company/settings';
import type { InvoicePreview } from '@lorrybook/domain/invoices/record';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import {
  Banner,
  ChoiceRow,
  Group,
  type Option,
  optionsOf,
  ValueRow,
} from '@/components/kit';
import type { InvoiceChoice } from '@/features/invoices/useInvoiceChoice';
import { MoneyLine } from './amounts';
import { InvoiceDateRow } from './InvoiceDateRow';
import { Totals } from './Totals';

const TREATMENT_DETAILS: Record<TaxTreatment, string> = {
  forward: 'You charge GST and pay it to the government',
  reverse: 'The customer pays GST to the government',
  exempt: 'No GST: farm produce, milk, grain, most individuals',
};

export const TREATMENT_OPTIONS: Option<TaxTreatment>[] = optionsOf(TREATMENT_LABELS).map(
  (option) => ({ ...option, detail: TREATMENT_DETAILS[option.value] })
);

/** What an invoice that is not yet issued will come to, and whatever stands in its way. */
export function UnissuedTotals({
  invoice,
}: {
  invoice: Omit<InvoicePreview, 'payers' | 'dueAt' | 'dateFault'>;
}): ReactNode {
  return (
    <>
      {invoice.obstacle && (
        <Banner tone="fault" title="It cannot be issued yet" message={invoice.obstacle} />
      )}
      <Totals basis={invoice} amounts={invoice} reason={invoice.taxReason}>
        {invoice.advancesPaise > 0 && (
          <MoneyLine
            label="Already received"
            paise={-invoice.advancesPaise}
            tone="good"
          />
        )}
      </Totals>
    </>
  );
}

interface InvoiceReviewProps {
  preview: InvoicePreview;
  choice: InvoiceChoice;
}

export function InvoiceReview({ preview, choice }: InvoiceReviewProps): ReactNode {
  const { payers, recipient } = preview;
  return (
    <>
      <Group note={`Payment will be due on ${formatDay(preview.dueAt)}.`}>
        {payers.some(({ id }) => id !== choice.partyId) ? (
          <ChoiceRow
            icon={Building2}
            label="Bill to"
            options={payers.map(({ id, name }) => ({ value: id, label: name }))}
            value={choice.partyId}
            onChange={choice.chooseParty}
          />
        ) : (
          <ValueRow icon={Building2} label="Bill to" value={recipient.name} />
        )}
        <ChoiceRow
          icon={Percent}
          label="GST"
          options={TREATMENT_OPTIONS}
          value={choice.treatment ?? preview.treatment}
          onChange={choice.chooseTreatment}
        />
        <InvoiceDateRow
          day={choice.day}
          onChange={choice.chooseDay}
          fault={preview.dateFault}
        />
      </Group>
      {choice.chosenIds.length > 0 && <UnissuedTotals invoice={preview} />}
    </>
  );
}
