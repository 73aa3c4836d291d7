import { FileCheck } from '@icons/FileCheck';
import { companySettingsSchema } from '@lorrybook/domain/company/settings';
import { forwardChargeDeclaration } from '@lorrybook/domain/documents/invoice';
import { financialYearLabel } from '@lorrybook/domain/invoices/number';
import { financialYear } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { saveSettings } from '@/actions/company';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import {
  Banner,
  Body,
  Button,
  Card,
  ChoiceField,
  FormSheet,
  Group,
  type Option,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';

const GST_BEGAN = 2017;
const confirmationSchema = companySettingsSchema.pick({ forwardChargeSince: true });

/** This financial year first. */
export function financialYearOptions(): Option<number>[] {
  const current = financialYear(serverToday());
  return Array.from({ length: current - GST_BEGAN + 1 }, (_, back) => ({
    value: current - back,
    label: financialYearLabel(current - back),
  }));
}

function ConfirmationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const nav = useNav();
  const thisYear = financialYear(serverToday());
  const form = useSchemaForm(confirmationSchema, { forwardChargeSince: thisYear });
  return (
    <FormSheet
      title="Confirm forward charge"
      action="Confirm"
      form={form}
      onClose={onClose}
      footer={
        <Button
          kind="plain"
          label="My customers pay the GST"
          onPress={() => {
            onClose();
            nav.go('TaxSettings');
          }}
        />
      }
      onSave={async (body) => {
        await saveSettings({ ...body, was: { forwardChargeSince: null } });
        toastDone('New invoices will carry the declaration');
      }}
    >
      <Body color="$inkSoft">
        A transporter who charges GST has to declare this on each invoice.
      </Body>
      <Card>
        <Body>
          {forwardChargeDeclaration(form.watch('forwardChargeSince') ?? thisYear)}
        </Body>
      </Card>
      <Group>
        <ChoiceField
          control={form.control}
          name="forwardChargeSince"
          label="Opted from"
          options={financialYearOptions()}
        />
      </Group>
    </FormSheet>
  );
}

/** Asks an admin to confirm the declaration. Invoicing works without it. */
export function ForwardChargeAsk(): ReactNode {
  const { company, member } = useMe();
  const [open, setOpen] = useState(false);
  const isUnconfirmed =
    company.taxTreatment === 'forward' && company.forwardChargeSince === null;
  if (!isUnconfirmed || member.role !== 'admin') return null;
  return (
    <>
      <Banner
        icon={FileCheck}
        title="Do you charge GST yourself?"
        message="Confirm it, and invoices print the forward charge declaration."
        action={{ label: 'Review', onPress: () => setOpen(true) }}
      />
      {open && <ConfirmationSheet onClose={() => setOpen(false)} />}
    </>
  );
}
