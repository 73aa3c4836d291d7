import { CalendarDays } from '@icons/CalendarDays';
import { Printer } from '@icons/Printer';
import { Truck } from '@icons/Truck';
import { ownerStatementPaper } from '@lorrybook/domain/documents/hire';
import { hireCalls } from '@lorrybook/domain/hire/calls';
import { balanceLabel } from '@lorrybook/domain/hire/wording';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { HireLineCard } from '@/components/hire/HireLineCard';
import { BigAmount } from '@/components/invoices/amounts';
import { PeriodChoice } from '@/components/invoices/PeriodChoice';
import {
  Button,
  Caption,
  Card,
  Group,
  LinkRow,
  PagedList,
  Pill,
  Screen,
  Sheet,
  Unavailable,
  useAction,
  ValueRow,
  wholeList,
} from '@/components/kit';
import { printOrShare } from '@/features/bookings/printing';
import { type Period, periodLabel } from '@/features/invoices/periods';
import { useNav } from '@/navigation/useNav';

export function OwnerStatementScreen({ ownerId }: { ownerId: string }): ReactNode {
  const nav = useNav();
  const { company } = useMe();
  const today = serverToday();
  const [period, setPeriod] = useState<Period>({});
  const [isChoosing, setChoosing] = useState(false);
  const query = useCall(hireCalls.statement, { params: { id: ownerId }, query: period });
  const statement = query.data;
  const print = useAction(
    () =>
      statement &&
      printOrShare(
        ownerStatementPaper(company, statement, {
          from: period.from,
          to: period.to ?? today,
        })
      )
  );
  const close = (): void => setChoosing(false);
  const periodRow = (
    <LinkRow
      icon={CalendarDays}
      label="Period"
      value={periodLabel(period, today)}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <Screen
      title="Truck hire account"
      subtitle={statement?.owner.name}
      body="list"
      actions={
        statement && <Pill icon={Printer} label="Print statement" onPress={print.run} />
      }
    >
      {statement ? (
        <PagedList
          source={{
            ...wholeList([...statement.lines].reverse()),
            refetch: query.refetch,
          }}
          keyOf={({ id }) => id}
          dayOf={({ day }) => day}
          renderItem={(line) => (
            <HireLineCard
              line={line}
              lead={`${line.vehicleNo} · ${line.tripNumber}`}
              aside={`Bal. ${formatRupees(line.balancePaise)}`}
              onPress={() => nav.go('TripAccount', { id: line.tripId })}
            />
          )}
          aside={
            <>
              <Card gap="$tight" padding="$margin">
                <Caption>{balanceLabel(statement.closingPaise)}</Caption>
                <BigAmount paise={Math.abs(statement.closingPaise)} />
              </Card>
              <Group>
                {periodRow}
                {period.from && (
                  <ValueRow
                    label="Brought forward"
                    value={formatRupees(statement.broughtForwardPaise)}
                  />
                )}
              </Group>
            </>
          }
          empty={{
            icon: Truck,
            title: 'No hires in this period',
            message:
              'Trucks that you hire from this party show here, with what you paid.',
          }}
        />
      ) : (
        <>
          <Unavailable query={query} />
          {query.error && <Group>{periodRow}</Group>}
        </>
      )}
      {isChoosing && (
        <Sheet title="Period" onClose={close}>
          <PeriodChoice value={period} onChange={setPeriod} />
          <Button label="Show entries" onPress={close} />
        </Sheet>
      )}
    </Screen>
  );
}
