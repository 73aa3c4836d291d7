import { Plus } from '@icons/Plus';
import { Wallet } from '@icons/Wallet';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { DriverFigures } from '@/components/cash/DriverFigures';
import { DriverMoneySheet } from '@/components/cash/DriverMoneySheet';
import { EntryCard } from '@/components/cash/EntryCard';
import { ExpenseSheet } from '@/components/cash/ExpenseSheet';
import { useReversal } from '@/components/cash/useReversal';
import {
  Button,
  Chips,
  PagedList,
  Row,
  Screen,
  Unavailable,
  wholeList,
} from '@/components/kit';
import { useTripCash } from '@/features/cash/useTripCash';
import { useIsStaff, useTrip } from '@/features/trips/useTrip';
import type { CashParams } from './routes';

export function TripCashScreen({ id, memberId }: CashParams['TripCash']): ReactNode {
  const staff = useIsStaff();
  const { trip } = useTrip(id);
  const [chosenId, setChosenId] = useState(memberId);
  const [sheet, setSheet] = useState<'expense' | 'advance' | 'handIn'>();
  const { query, driver, rows } = useTripCash(id, chosenId);
  const reversal = useReversal();
  const onClose = (): void => setSheet(undefined);
  const drivers = (query.data?.drivers ?? []).map((each) => ({
    value: each.memberId,
    label: each.name,
  }));
  return (
    <Screen
      title={t('Cash and expenses')}
      subtitle={trip && `${trip.vehicleNo} · ${trip.number}`}
      body="list"
      footer={
        <Button
          icon={Plus}
          size={staff ? 'regular' : 'large'}
          label={t('Add expense')}
          onPress={() => setSheet('expense')}
        />
      }
    >
      {driver || rows.length > 0 ? (
        <PagedList
          source={{ ...wholeList(rows), refetch: query.refetch }}
          keyOf={({ entry }) => entry.id}
          dayOf={({ entry }) => entry.day}
          renderItem={(row) => <EntryCard {...row} onReverse={reversal.onReverse} />}
          aside={
            driver && (
              <>
                {drivers.length > 1 && (
                  <Chips
                    label="Driver"
                    options={drivers}
                    value={driver.memberId}
                    onChange={setChosenId}
                  />
                )}
                <DriverFigures driver={driver} name={staff ? driver.name : undefined} />
                {staff && (
                  <Row gap="$near">
                    <Button
                      grow
                      kind="secondary"
                      size="small"
                      label="Give advance"
                      onPress={() => setSheet('advance')}
                    />
                    <Button
                      grow
                      kind="secondary"
                      size="small"
                      label="Take cash in"
                      onPress={() => setSheet('handIn')}
                    />
                  </Row>
                )}
              </>
            )
          }
          empty={{
            icon: Wallet,
            title: t('No entries yet'),
            message: t('Diesel, tolls and other expenses of this trip show here.'),
          }}
        />
      ) : (
        <Unavailable query={query} />
      )}
      {sheet === 'expense' && (
        <ExpenseSheet tripId={id} driver={driver} onClose={onClose} />
      )}
      {driver && (sheet === 'advance' || sheet === 'handIn') && (
        <DriverMoneySheet way={sheet} tripId={id} driver={driver} onClose={onClose} />
      )}
      {reversal.sheet}
    </Screen>
  );
}
