import { CalendarRange } from '@icons/CalendarRange';
import { ChartColumn } from '@icons/ChartColumn';
import { Download } from '@icons/Download';
import { Truck } from '@icons/Truck';
import { reportCalls } from '@lorrybook/domain/reports/calls';
import { reportCsv } from '@lorrybook/domain/reports/csv';
import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import {
  EmptyState,
  Group,
  LinkRow,
  Loaded,
  Pill,
  Screen,
  useAction,
} from '@/components/kit';
import { ReportFigures } from '@/components/office/ReportFigures';
import {
  type ReportFilter,
  ReportFilterSheet,
} from '@/components/office/ReportFilterSheet';
import { last30Days } from '@/features/office/report-periods';
import { shareCsv } from '@/features/office/share-csv';
import { useNav } from '@/navigation/useNav';

export function ReportsScreen(): ReactNode {
  const nav = useNav();
  const [filter, setFilter] = useState<ReportFilter>(() => last30Days(serverToday()));
  const [filtering, setFiltering] = useState(false);
  const { from, to, branch } = filter;
  const report = useCall(reportCalls.read, { query: { from, to, branchId: branch?.id } });
  const { data } = report;
  const name = ['Report', branch?.name, from, 'to', to].filter(Boolean).join(' ');
  const exporting = useAction(() => data && shareCsv(name, reportCsv(data)));
  return (
    <Screen
      title="Reports"
      onRefresh={report.refetch}
      actions={
        <Pill
          icon={Download}
          label="Export CSV"
          text="CSV"
          disabled={!data?.days.length}
          onPress={exporting.run}
        />
      }
    >
      <Group>
        <LinkRow
          icon={CalendarRange}
          label={`${formatDay(from)} – ${formatDay(to)}`}
          detail={branch?.name ?? 'All branches'}
          onPress={() => setFiltering(true)}
        />
        <LinkRow
          icon={Truck}
          label="Result by vehicle"
          onPress={() => nav.go('VehicleResults', { from, to })}
        />
      </Group>
      <Loaded query={report}>
        {(figures) =>
          figures.days.length > 0 ? (
            <ReportFigures report={figures} />
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="Nothing in this period"
              message="Bookings, deliveries, invoices and payments are counted here."
              action={{
                label: 'Change dates',
                kind: 'secondary',
                onPress: () => setFiltering(true),
              }}
            />
          )
        }
      </Loaded>
      {filtering && (
        <ReportFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
