import {
  FLAG_LABELS,
  FLAGS,
  STATUS_LABELS,
  STATUSES,
} from '@lorrybook/domain/bookings/status';
import { formatRupees } from '@lorrybook/domain/money';
import type { Report } from '@lorrybook/domain/reports/calls';
import { countOf, formatCount } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { STATUS_TONES } from '@/components/bookings/StatusBadge';
import {
  Body,
  Card,
  Column,
  Columns,
  optionsOf,
  Pane,
  ProgressBar,
  Row,
  Section,
  Segmented,
  Strong,
  type Summary,
  SummaryCards,
} from '@/components/kit';
import { barUnit, type Measure, reportBars } from '@/features/office/report-bars';
import { ReportBars } from './ReportBars';

const MEASURE_LABELS: Record<Measure, string> = {
  bookingCount: 'Bookings',
  invoicedPaise: 'Invoiced',
  collectedPaise: 'Collected',
};

const rupees = (paise: number): string => formatRupees(paise, { short: true });

function summaries(report: Report): Summary[] {
  const { onTimePct, onTimeCount, deliveryCount, overdueCount, creditedPaise, tdsPaise } =
    report;
  return [
    {
      label: 'Bookings',
      value: formatCount(report.bookingCount),
      detail: `${formatCount(report.byStatus.cancelled)} cancelled`,
    },
    {
      label: 'On time',
      value: onTimePct === null ? '–' : `${onTimePct}%`,
      detail: [
        deliveryCount
          ? `${formatCount(onTimeCount)} of ${countOf(deliveryCount, 'delivery', 'deliveries')}`
          : 'No deliveries',
        overdueCount > 0 && `${formatCount(overdueCount)} overdue, undelivered`,
      ]
        .filter(Boolean)
        .join('\n'),
      tone: overdueCount > 0 ? 'waiting' : undefined,
    },
    {
      label: 'Invoiced',
      value: rupees(report.invoicedPaise),
      detail: creditedPaise ? `Before ${rupees(creditedPaise)} credited` : 'With GST',
    },
    {
      label: 'Collected',
      value: rupees(report.collectedPaise),
      detail: tdsPaise ? `And ${rupees(tdsPaise)} in TDS` : 'Money received',
      tone: report.collectedPaise > 0 ? 'good' : undefined,
    },
  ];
}

function StatusCounts({ report }: { report: Report }): ReactNode {
  const counts = [
    ...STATUSES.map((status) => ({
      label: STATUS_LABELS[status],
      count: report.byStatus[status],
      tone: STATUS_TONES[status],
    })),
    ...FLAGS.map((flag) => ({
      label: FLAG_LABELS[flag],
      count: report.flagged[flag],
      tone: 'fault' as const,
    })),
  ].filter(({ count }) => count > 0);
  return (
    <Section title="Bookings by status" note="Where the period's bookings stand today.">
      <Card gap="$inset">
        {counts.map(({ label, count, tone }) => (
          <Column key={label} gap="$close">
            <Row justifyContent="space-between" gap="$apart">
              <Body>{label}</Body>
              <Strong>{formatCount(count)}</Strong>
            </Row>
            <ProgressBar label={label} share={count / report.bookingCount} tone={tone} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

export function ReportFigures({ report }: { report: Report }): ReactNode {
  const [measure, setMeasure] = useState<Measure>('bookingCount');
  const unit = barUnit(report);
  return (
    <>
      <SummaryCards items={summaries(report)} />
      <Columns>
        <Pane>
          <Section title={`By ${unit}`}>
            <Card gap="$apart">
              <Segmented
                label="Chart"
                options={optionsOf(MEASURE_LABELS)}
                value={measure}
                onChange={setMeasure}
              />
              <ReportBars
                label={`${MEASURE_LABELS[measure]} by ${unit}`}
                bars={reportBars(report, measure)}
                format={
                  measure === 'bookingCount'
                    ? (count) => countOf(count, 'booking')
                    : rupees
                }
              />
            </Card>
          </Section>
        </Pane>
        <Pane>{report.bookingCount > 0 && <StatusCounts report={report} />}</Pane>
      </Columns>
    </>
  );
}
