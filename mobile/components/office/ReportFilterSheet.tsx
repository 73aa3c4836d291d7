import { Calendar } from '@icons/Calendar';
import { Warehouse } from '@icons/Warehouse';
import { reportQuery } from '@lorrybook/domain/reports/calls';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { type BranchName, BranchPicker } from '@/components/bookings/BranchPicker';
import {
  Button,
  Chips,
  DateField,
  Group,
  Sheet,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { type Period, reportPeriods } from '@/features/office/report-periods';

export interface ReportFilter extends Period {
  branch?: BranchName;
}

interface ReportFilterSheetProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
  onClose: () => void;
}

export function ReportFilterSheet({
  filter,
  onChange,
  onClose,
}: ReportFilterSheetProps): ReactNode {
  const [branch, setBranch] = useState(filter.branch);
  const form = useSchemaForm(reportQuery, { from: filter.from, to: filter.to });
  const { control } = form;
  const { submit } = useSubmit(form, ({ from, to }) => {
    onChange({ from, to, branch });
    onClose();
  });
  const { from, to } = form.watch();
  const options = reportPeriods(serverToday());
  return (
    <Sheet title="Dates and branch" onClose={onClose}>
      <Chips
        label="Period"
        options={options}
        value={options.find(({ value }) => value.from === from && value.to === to)?.value}
        onChange={(period) => form.reset(period)}
      />
      <Group>
        <DateField control={control} name="from" label="From" icon={Calendar} />
        <DateField control={control} name="to" label="To" icon={Calendar} />
        <BranchPicker
          label="Branch"
          icon={Warehouse}
          placeholder="All branches"
          value={branch}
          onChange={setBranch}
          onClear={() => setBranch(undefined)}
        />
      </Group>
      <Button label="Show report" onPress={submit} />
    </Sheet>
  );
}
