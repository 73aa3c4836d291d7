import { CalendarX } from '@icons/CalendarX';
import { ChevronLeft } from '@icons/ChevronLeft';
import { ChevronRight } from '@icons/ChevronRight';
import { Download } from '@icons/Download';
import { TriangleAlert } from '@icons/TriangleAlert';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import {
  MONTH_FILE_LABELS,
  type MonthFile,
  type MonthSummary,
  monthEndCalls,
} from '@lorrybook/domain/invoices/month-end-calls';
import {
  addMonths,
  formatMonth,
  type Month,
  monthOf,
  monthPeriod,
} from '@lorrybook/domain/invoices/months';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { AccountantFiles } from '@/components/accountant/AccountantFiles';
import { MoneyLine } from '@/components/invoices/amounts';
import { GstinRow } from '@/components/invoices/GstinRow';
import { MonthFiling } from '@/components/invoices/MonthFiling';
import { UnbilledNotes } from '@/components/invoices/UnbilledNotes';
import {
  Banner,
  Button,
  Caption,
  Card,
  Columns,
  Divider,
  EmptyState,
  Group,
  Heading,
  LinkRow,
  Loaded,
  Pane,
  Pill,
  Row,
  Screen,
  useAction,
} from '@/components/kit';
import { shareMonthFile, shareMonthZip } from '@/features/invoices/month-files';
import { useGstins } from '@/features/invoices/useGstins';
import { useNav } from '@/navigation/useNav';

function MonthTotals({ summary }: { summary: MonthSummary }): ReactNode {
  const counts = [
    countOf(summary.invoiceCount, 'invoice'),
    summary.debitNoteCount > 0 && `plus ${countOf(summary.debitNoteCount, 'debit note')}`,
    summary.creditNoteCount > 0 &&
      `less ${countOf(summary.creditNoteCount, 'credit note')}`,
    summary.voidCount > 0 && `not counting ${summary.voidCount} void`,
  ];
  return (
    <Card role="group" aria-label="Totals" gap="$close">
      <MoneyLine label="Sales before GST" paise={summary.subtotalPaise} />
      <MoneyLine label="GST charged" paise={summary.taxPaise} />
      <MoneyLine minor label="CGST" paise={summary.cgstPaise} />
      <MoneyLine minor label="SGST or UTGST" paise={summary.sgstPaise} />
      <MoneyLine minor label="IGST" paise={summary.igstPaise} />
      {summary.roundOffPaise !== 0 && (
        <MoneyLine minor label="Round off" paise={summary.roundOffPaise} />
      )}
      <Divider marginVertical="$tight" />
      <MoneyLine strong label="Total" paise={summary.totalPaise} />
      <Caption>{counts.filter(Boolean).join(', ')}</Caption>
    </Card>
  );
}

function MonthFiles({
  month,
  gstin,
  files,
}: {
  month: Month;
  gstin: string | undefined;
  files: MonthSummary['files'];
}): ReactNode {
  const share = useAction((file: MonthFile) => shareMonthFile(month, gstin, file));
  const rowOf = ({ file, rowCount }: MonthSummary['files'][number]): ReactNode => (
    <LinkRow
      key={file}
      label={MONTH_FILE_LABELS[file]}
      detail={`${file === 'register' ? 'For a spreadsheet' : file} · ${countOf(rowCount, 'row')}`}
      disabled={share.busy}
      trailing={<Download size="$icon" color="$marigold" />}
      onPress={() => share.run(file)}
    />
  );
  return (
    <>
      <Group>{files.filter(({ file }) => file === 'register').map(rowOf)}</Group>
      <Group
        title="GSTR-1"
        note="Import each file into its section of the GST offline tool. A section with nothing to report has no file."
      >
        {files.filter(({ file }) => file !== 'register').map(rowOf)}
      </Group>
    </>
  );
}

function StillUnbilled({
  month,
  gstin,
  filed,
}: {
  month: Month;
  gstin: string | undefined;
  filed: boolean;
}): ReactNode {
  const nav = useNav();
  const upTo = monthPeriod(month).to;
  const unbilled = useCall(billingCalls.total, { query: { upTo, gstin } }).data;
  const issuedAt = !filed && upTo < serverToday() ? upTo : undefined;
  if (!unbilled) return null;
  return (
    <>
      {unbilled.consignmentCount > 0 && (
        <Banner
          title={`${countOf(unbilled.consignmentCount, 'consignment')} still unbilled`}
          message={`${formatRupees(unbilled.subtotalPaise)} before GST. ${filed ? 'This month is filed, so they go in a later one.' : 'An invoice counts in the month of its date.'}`}
          action={{
            label: 'Bill',
            onPress: () => nav.go('Unbilled', { upTo, gstin, issuedAt }),
          }}
        />
      )}
      <UnbilledNotes total={unbilled} />
    </>
  );
}

export function MonthEndScreen(): ReactNode {
  const thisMonth = monthOf(serverToday());
  const [month, setMonth] = useState(thisMonth);
  const gstins = useGstins();
  const [chosenGstin, setGstin] = useState<string>();
  const gstin = chosenGstin ?? gstins[0];
  const query = useCall(monthEndCalls.summary, { params: { month }, query: { gstin } });
  const files = query.data?.files.filter(({ rowCount }) => rowCount > 0) ?? [];
  const zip = useAction(() =>
    shareMonthZip(
      month,
      gstin,
      files.map(({ file }) => file)
    )
  );
  return (
    <Screen
      title="Month end"
      subtitle={query.data?.filed ? 'Filed' : undefined}
      onRefresh={query.refetch}
      toolbar={
        <Row justifyContent="space-between" backgroundColor="$card" borderRadius="$pill">
          <Pill
            kind="plain"
            icon={ChevronLeft}
            label="Earlier month"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Heading aria-level={2}>{formatMonth(month)}</Heading>
          <Pill
            kind="plain"
            icon={ChevronRight}
            label="Later month"
            disabled={month === thisMonth}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
      }
      footer={
        files.length > 0 && (
          <Button
            icon={Download}
            label="Export all as zip"
            busy={zip.busy}
            onPress={zip.run}
          />
        )
      }
    >
      <GstinRow gstins={gstins} value={gstin} onChange={setGstin} />
      {query.data && (
        <StillUnbilled month={month} gstin={gstin} filed={query.data.filed} />
      )}
      <Loaded query={query}>
        {(summary) =>
          files.length === 0 ? (
            <>
              <EmptyState
                icon={CalendarX}
                title="Nothing issued this month"
                message="The sales register and GSTR-1 files appear with the month’s first invoice."
              />
              <MonthFiling month={month} gstin={gstin} filing={summary} />
              <AccountantFiles month={month} gstin={gstin} hasDocuments={false} />
            </>
          ) : (
            <>
              {summary.warnings.map((warning) => (
                <Banner
                  key={warning}
                  icon={TriangleAlert}
                  title="Check before filing"
                  message={warning}
                />
              ))}
              <Columns>
                <Pane>
                  <MonthTotals summary={summary} />
                  <MonthFiling month={month} gstin={gstin} filing={summary} />
                </Pane>
                <Pane>
                  <MonthFiles month={month} gstin={gstin} files={files} />
                  <AccountantFiles month={month} gstin={gstin} hasDocuments />
                </Pane>
              </Columns>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
