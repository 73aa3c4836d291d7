import { CalendarDays } from '@icons/CalendarDays';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Chips, DateRow, Group } from '@/components/kit';
import { type Period, usualPeriods } from '@/features/invoices/periods';

interface PeriodChoiceProps {
  value: Period;
  onChange: (period: Period) => void;
}

/** The usual periods at a tap, above the two dates that they fill in. */
export function PeriodChoice({ value, onChange }: PeriodChoiceProps): ReactNode {
  const { from, to } = value;
  const usual = usualPeriods(serverToday());
  return (
    <>
      <Chips
        label="Period"
        options={usual.map((period) => ({ value: period, label: period.label }))}
        value={usual.find((period) => period.from === from && period.to === to)}
        onChange={(period) => onChange({ from: period.from, to: period.to })}
      />
      <Group>
        <DateRow
          optional
          icon={CalendarDays}
          label="From"
          value={from ?? null}
          max={to}
          onChange={(day) => onChange({ from: day ?? undefined, to })}
        />
        <DateRow
          optional
          icon={CalendarDays}
          label="To"
          value={to ?? null}
          min={from}
          onChange={(day) => onChange({ from, to: day ?? undefined })}
        />
      </Group>
    </>
  );
}
