import { Download } from '@icons/Download';
import { Truck } from '@icons/Truck';
import { hireCalls } from '@lorrybook/domain/hire/calls';
import { vehicleResultsCsv } from '@lorrybook/domain/hire/result';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { ResultCard, ResultLines } from '@/components/hire/ResultCard';
import { NamedAmount } from '@/components/invoices/amounts';
import {
  Card,
  PagedList,
  Pill,
  Screen,
  Unavailable,
  useAction,
  wholeList,
} from '@/components/kit';
import { last30Days } from '@/features/office/report-periods';
import { shareCsv } from '@/features/office/share-csv';

export function VehicleResultsScreen(period: { from?: string; to?: string }): ReactNode {
  const usual = last30Days(serverToday());
  const { from = usual.from, to = usual.to } = period;
  const query = useCall(hireCalls.byVehicle, { query: { from, to } });
  const { data } = query;
  const exporting = useAction(
    () => data && shareCsv(`Result by vehicle ${from} to ${to}`, vehicleResultsCsv(data))
  );
  const hasAny = Boolean(data?.vehicles.length);
  return (
    <Screen
      title="Result by vehicle"
      subtitle={`${formatDay(from)} – ${formatDay(to)}`}
      body="list"
      actions={
        <Pill
          icon={Download}
          label="Export CSV"
          text="CSV"
          disabled={!hasAny}
          onPress={exporting.run}
        />
      }
    >
      {data ? (
        <PagedList
          source={{ ...wholeList(data.vehicles), refetch: query.refetch }}
          keyOf={({ vehicleNo }) => vehicleNo}
          headingOf={() => `${countOf(data.total.tripCount, 'trip')}, all branches`}
          renderItem={(vehicle) => (
            <Card>
              <NamedAmount
                name={`${vehicle.vehicleNo} · ${countOf(vehicle.tripCount, 'trip')}`}
                paise={vehicle.profitPaise}
                tone={vehicle.profitPaise < 0 ? 'fault' : 'good'}
              />
              <ResultLines minor result={vehicle} />
            </Card>
          )}
          aside={hasAny && <ResultCard result={data.total} />}
          empty={{
            icon: Truck,
            title: 'No trip left in this period',
            message: 'Go back to Reports to change the dates.',
          }}
        />
      ) : (
        <Unavailable query={query} />
      )}
    </Screen>
  );
}
