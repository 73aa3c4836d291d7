import { AtSign } from '@icons/AtSign';
import { CalendarClock } from '@icons/CalendarClock';
import { FileCheck } from '@icons/FileCheck';
import { Hash } from '@icons/Hash';
import { Percent } from '@icons/Percent';
import { Scale } from '@icons/Scale';
import { Tag } from '@icons/Tag';
import { Zap } from '@icons/Zap';
import {
  type CompanySettings,
  companySettingsSchema,
} from '@lorrybook/domain/company/settings';
import { forwardChargeDeclaration } from '@lorrybook/domain/documents/invoice';
import { taxRateDoubt } from '@lorrybook/domain/doubts';
import type { ReactNode } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import { financialYearOptions } from '@/components/invoices/ForwardCharge';
import { TREATMENT_OPTIONS } from '@/components/invoices/InvoiceReview';
import { NextNumberRow } from '@/components/invoices/NextNumberRow';
import {
  Button,
  ChoiceField,
  Columns,
  Group,
  NumberField,
  type Option,
  Pane,
  Screen,
  SubmitContext,
  TextField,
  toastDone,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useNav } from '@/navigation/useNav';

const taxSettingsSchema = companySettingsSchema.pick({
  taxTreatment: true,
  taxRatePct: true,
  forwardChargeSince: true,
  sac: true,
  invoicePrefix: true,
  dueDays: true,
  autoInvoice: true,
  upiId: true,
  bankDetails: true,
  invoiceTerms: true,
});

const ON_DELIVERY_OPTIONS: Option<CompanySettings['autoInvoice']>[] = [
  { value: 'off', label: 'Do nothing', detail: 'Consignments wait under Unbilled' },
  {
    value: 'draft',
    label: 'Add to a draft',
    detail: 'One draft for each payer, which you issue',
  },
  {
    value: 'issue',
    label: 'Issue an invoice',
    detail: 'One for each consignment, at once',
  },
];

export function TaxSettingsScreen(): ReactNode {
  const nav = useNav();
  const form = useSchemaForm(taxSettingsSchema, useMe().company);
  const { submit, busy } = useSubmit(
    form,
    async (_, edit) => {
      await saveSettings(edit);
      toastDone('Settings saved');
      nav.finish();
    },
    ({ taxRatePct }) => [
      taxRatePct !== form.formState.defaultValues?.taxRatePct && taxRateDoubt(taxRatePct),
    ]
  );
  useLeaveGuard(form.formState.isDirty);

  const { control } = form;
  const since = form.watch('forwardChargeSince');
  return (
    <Screen
      title="Tax and invoices"
      footer={<Button label="Save" busy={busy} onPress={submit} />}
    >
      <SubmitContext value={submit}>
        <Columns>
          <Pane>
            <Group
              title="GST"
              note="A party, or a single invoice, can have another treatment. Issued invoices never change."
            >
              <ChoiceField
                control={control}
                name="taxTreatment"
                label="Treatment"
                icon={Scale}
                options={TREATMENT_OPTIONS}
              />
              <NumberField
                control={control}
                name="taxRatePct"
                label="Tax rate"
                icon={Percent}
                unit="%"
                hint="Under forward charge: usually 5, or 18 with input credit."
              />
              <ChoiceField
                control={control}
                name="forwardChargeSince"
                label="Opted from"
                icon={FileCheck}
                options={[
                  { value: null, label: 'Not confirmed' },
                  ...financialYearOptions(),
                ]}
                hint={
                  since === null
                    ? 'The year from which you opted for forward charge. Invoices print the declaration once it is set.'
                    : `Invoices declare: “${forwardChargeDeclaration(since)}”`
                }
              />
              <TextField
                control={control}
                name="sac"
                label="SAC"
                icon={Tag}
                inputMode="numeric"
              />
            </Group>
          </Pane>
          <Pane>
            <Group title="Invoices">
              <TextField
                control={control}
                name="invoicePrefix"
                label="Invoice prefix"
                icon={Hash}
                autoCapitalize="characters"
              />
              <NextNumberRow />
              <NumberField
                whole
                control={control}
                name="dueDays"
                label="Due after"
                icon={CalendarClock}
                unit="days"
              />
              <ChoiceField
                control={control}
                name="autoInvoice"
                label="On delivery"
                icon={Zap}
                options={ON_DELIVERY_OPTIONS}
              />
            </Group>
            <Group
              title="Getting paid"
              note="These are printed on each new invoice. Every payment link follows them at once."
            >
              <TextField
                control={control}
                stacked
                name="upiId"
                label="UPI id"
                icon={AtSign}
                inputMode="email"
                autoCapitalize="none"
                placeholder="name@bank"
              />
              <TextField
                multiline
                control={control}
                name="bankDetails"
                label="Bank details"
                placeholder="Bank and branch, account number, IFSC"
              />
              <TextField
                multiline
                control={control}
                name="invoiceTerms"
                label="Terms"
                placeholder="Interest on late payment, jurisdiction…"
              />
            </Group>
          </Pane>
        </Columns>
      </SubmitContext>
    </Screen>
  );
}
