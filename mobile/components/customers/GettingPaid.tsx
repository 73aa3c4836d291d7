import { BellRing } from '@icons/BellRing';
import { CalendarCheck } from '@icons/CalendarCheck';
import { isPromiseBroken } from '@lorrybook/domain/customers/follow-up';
import {
  promiseSchema,
  type Reminder,
  reminderCalls,
} from '@lorrybook/domain/customers/reminder-calls';
import type { PartyAccount } from '@lorrybook/domain/invoices/account-calls';
import { type Day, formatDay, formatInstant } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { markReminded, notePromise } from '@/actions/customers';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { OfflineNote } from '@/components/invoices/OfflineNote';
import {
  DateField,
  FormSheet,
  Group,
  LinkRow,
  Sheet,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { CustomerPageRow } from './CustomerPageRow';
import { MessageToSend } from './MessageToSend';

function lastSent({ remindedAt, remindedByName }: Reminder): string {
  return remindedAt
    ? `Last sent ${formatInstant(remindedAt)} by ${remindedByName}`
    : 'Not sent yet';
}

interface PromiseSheetProps {
  partyId: string;
  promisedOn: Day | null;
  onClose: () => void;
}

function PromiseSheet({ partyId, promisedOn, onClose }: PromiseSheetProps): ReactNode {
  const form = useSchemaForm(promiseSchema, { promisedOn });
  return (
    <FormSheet
      title="Promised payment"
      form={form}
      onClose={onClose}
      onSave={(_, edit) => notePromise(partyId, edit)}
    >
      <OfflineNote />
      <Group note="It shows in Ageing until the bills that are due by then are settled.">
        <DateField
          control={form.control}
          name="promisedOn"
          label="Promised by"
          icon={CalendarCheck}
          min={serverToday()}
          optional
        />
      </Group>
    </FormSheet>
  );
}

/** The ways to chase what a party owes. */
export function GettingPaid({ account }: { account: PartyAccount }): ReactNode {
  const { party } = account;
  const [sheet, setSheet] = useState<'reminder' | 'promise' | null>(null);
  const reminder = useCall(
    reminderCalls.read,
    { params: { id: party.id } },
    { saved: false }
  ).data;
  const noteSent = useAction(() => markReminded(party.id));
  const close = (): void => setSheet(null);
  return (
    <>
      <Group>
        {reminder?.message && (
          <LinkRow
            icon={BellRing}
            label="Send reminder"
            detail={lastSent(reminder)}
            onPress={() => setSheet('reminder')}
          />
        )}
        {reminder && account.outstandingPaise > 0 && (
          <LinkRow
            icon={CalendarCheck}
            label="Promised by"
            value={reminder.promisedOn ? formatDay(reminder.promisedOn) : 'None'}
            {...(isPromiseBroken(reminder, serverToday()) && {
              tone: 'fault',
              detail: 'That day has passed',
            })}
            onPress={() => setSheet('promise')}
          />
        )}
        <CustomerPageRow party={party} />
      </Group>
      {sheet === 'reminder' && reminder?.message && (
        <Sheet title="Send reminder" onClose={close}>
          <OfflineNote />
          <MessageToSend
            message={reminder.message}
            phone={party.phone}
            note={lastSent(reminder)}
            onHandedOn={noteSent.run}
          />
        </Sheet>
      )}
      {sheet === 'promise' && reminder && (
        <PromiseSheet
          partyId={party.id}
          promisedOn={reminder.promisedOn}
          onClose={close}
        />
      )}
    </>
  );
}
