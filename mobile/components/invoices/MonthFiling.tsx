import { Lock } from '@icons/Lock';
import { LockOpen } from '@icons/LockOpen';
import type { Filing } from '@lorrybook/domain/invoices/month-end-calls';
import { formatMonth, type Month, monthOf } from '@lorrybook/domain/invoices/months';
import { type ReactNode, useState } from 'react';
import { setMonthFiled } from '@/actions/invoices';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import {
  confirm,
  Group,
  LinkRow,
  ReasonSheet,
  toastDone,
  useAction,
} from '@/components/kit';
import { EntryRow } from './EntryRow';
import { whenAndWho } from './PaymentRow';

interface MonthFilingProps {
  month: Month;
  gstin: string | undefined;
  filing: Filing;
}

/** Who marked a month as filed or reopened it, and an admin's way to do either. */
export function MonthFiling({ month, gstin, filing }: MonthFilingProps): ReactNode {
  const isAdmin = useMe().member.role === 'admin';
  const [reopening, setReopening] = useState(false);
  const name = formatMonth(month);
  const which = { params: { month }, query: { gstin } };
  const file = useAction(async () => {
    const agreed = await confirm({
      title: `Mark ${name} as filed?`,
      message:
        'Its files stay as they are now. No invoice can be dated in it or before it, and its invoices are voided only by a credit note.',
      action: 'Mark as filed',
    });
    if (!agreed) return;
    await setMonthFiled({ ...which, body: { filed: true } });
    toastDone(`${name} marked as filed`);
  });
  const canChange = isAdmin && month < monthOf(serverToday());
  if (!canChange && filing.filings.length === 0) return null;
  return (
    <>
      <Group title="Filing">
        {filing.filings.map(({ filed, at, byName, reason }) => (
          <EntryRow
            key={`${at} ${filed}`}
            icon={filed ? Lock : LockOpen}
            title={filed ? 'Marked as filed' : 'Reopened'}
            lines={[whenAndWho(at, byName), reason]}
          />
        ))}
        {canChange &&
          (filing.filed ? (
            <LinkRow
              icon={LockOpen}
              label="Reopen"
              detail="Lets its files change again"
              onPress={() => setReopening(true)}
            />
          ) : (
            <LinkRow
              icon={Lock}
              label="Mark as filed"
              detail="Once its GSTR-1 is filed, so that its files never change"
              disabled={file.busy}
              onPress={file.run}
            />
          ))}
      </Group>
      {reopening && (
        <ReasonSheet
          title={`Reopen ${name}`}
          action="Reopen"
          message="Its files may then differ from the return that was filed."
          suggestions={['Marked by mistake', 'Not filed yet']}
          onClose={() => setReopening(false)}
          onSave={async (reason) => {
            await setMonthFiled({ ...which, body: { filed: false, reason } });
            toastDone(`${name} reopened`);
          }}
        />
      )}
    </>
  );
}
