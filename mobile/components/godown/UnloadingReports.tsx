import { Printer } from '@icons/Printer';
import { unloadingPaper } from '@lorrybook/domain/documents/unloading-report';
import { describeDifference, type UnloadingReport } from '@lorrybook/domain/godown/tally';
import { t, tCount } from '@lorrybook/domain/language/translate';
import { formatInstant } from '@lorrybook/domain/time';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { someOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Group, Pill, useAction, ValueRow } from '@/components/kit';
import { printPaper } from '@/platform/print';
import { differenceLabel } from './LotCard';

function outcomeOf({ lines }: UnloadingReport): string {
  const differing = lines.filter(describeDifference);
  if (differing.length === 0) return t('All correct');
  return someOf(differing.map((line) => `${line.number}: ${differenceLabel(line)}`));
}

/** Each place at which the trip was unloaded, with its report to print. */
export function UnloadingReports({ trip }: { trip: TripDetail }): ReactNode {
  const { company } = useMe();
  const print = useAction((report: UnloadingReport) =>
    printPaper(unloadingPaper(company, trip, report))
  );
  if (!trip.unloadings?.length) return null;
  return (
    <Group title={t('Unloaded')}>
      {trip.unloadings.map((report) => (
        <ValueRow
          key={report.id}
          label={`${report.placeName} · ${tCount(report.lines.length, '{n} consignment', '{n} consignments')}`}
          detail={`${formatInstant(report.at)} · ${report.byName}\n${outcomeOf(report)}`}
          trailing={
            <Pill
              icon={Printer}
              label={t('Print unloading report')}
              onPress={() => print.run(report)}
            />
          }
        />
      ))}
    </Group>
  );
}
