import { ledgerNameSchema, type TallyLedger } from '@lorrybook/domain/accountant/calls';
import type { ReactNode } from 'react';
import type { LedgerNaming } from '@/actions/accountant';
import { FormSheet, Group, TextField, toastDone, useSchemaForm } from '@/components/kit';

interface LedgerNameSheetProps {
  ledger: TallyLedger;
  onSave: (edit: LedgerNaming) => Promise<unknown>;
  onClose: () => void;
}

export function LedgerNameSheet({
  ledger,
  onSave,
  onClose,
}: LedgerNameSheetProps): ReactNode {
  const form = useSchemaForm(ledgerNameSchema, { name: ledger.name });
  return (
    <FormSheet
      title="Ledger name"
      form={form}
      onClose={onClose}
      onSave={async (_, edit) => {
        await onSave(edit);
        toastDone('Ledger name saved');
      }}
    >
      <Group
        note={`Spell it exactly as in Tally. Left empty, it is “${ledger.usualName}”.`}
      >
        <TextField
          control={form.control}
          name="name"
          label="In Tally"
          placeholder={ledger.usualName}
        />
      </Group>
    </FormSheet>
  );
}
