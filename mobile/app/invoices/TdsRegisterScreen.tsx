import { ChevronLeft } from '@icons/ChevronLeft';
import { ChevronRight } from '@icons/ChevronRight';
import { Download } from '@icons/Download';
import { Percent } from '@icons/Percent';
import {
  type Deducted,
  QUARTERS,
  type TdsRegister,
  tdsCalls,
} from '@lorrybook/domain/accountant/calls';
import { financialYearLabel } from '@lorrybook/domain/invoices/number';
import { financialYear } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { download } from '@/api/download';
import { usePages } from '@/api/queries';
import { BigAmount, MoneyLine, NamedAmount } from '@/components/invoices/amounts';
import {
  Caption,
  Card,
  Heading,
  PagedList,
  Pill,
  Row,
  Screen,
  useAction,
} from '@/components/kit';
import { csvLabel } from '@/features/office/share-csv';
import { useNav } from '@/navigation/useNav';

function Quarters({ deducted }: { deducted: Deducted }): ReactNode {
  return QUARTERS.map((months, index) => {
    const paise = deducted.quartersPaise[index];
    return paise ? (
      <MoneyLine key={months} minor label={`Q${index + 1} · ${months}`} paise={paise} />
    ) : null;
  });
}

export function TdsRegisterScreen(): ReactNode {
  const nav = useNav();
  const thisYear = financialYear(serverToday());
  const [year, setYear] = useState(thisYear);
  const label = financialYearLabel(year);
  const parties = usePages(tdsCalls.register, { params: { year }, query: {} });
  const total = (parties.data?.pages[0] as TdsRegister | undefined)?.total;
  const csv = useAction(() =>
    download(tdsCalls.file, { params: { year } }, csvLabel(`tds-${label}`))
  );
  const hasAny = parties.items.length > 0;
  return (
    <Screen
      title="TDS register"
      subtitle="Deducted by your customers"
      body="list"
      actions={
        hasAny && (
          <Pill
            icon={Download}
            label="Export as CSV"
            disabled={csv.busy}
            onPress={csv.run}
          />
        )
      }
      toolbar={
        <Row justifyContent="space-between" backgroundColor="$card" borderRadius="$pill">
          <Pill
            kind="plain"
            icon={ChevronLeft}
            label="Earlier year"
            onPress={() => setYear(year - 1)}
          />
          <Heading aria-level={2}>FY {label}</Heading>
          <Pill
            kind="plain"
            icon={ChevronRight}
            label="Later year"
            disabled={year === thisYear}
            onPress={() => setYear(year + 1)}
          />
        </Row>
      }
    >
      <PagedList
        source={parties}
        keyOf={({ partyId }) => partyId}
        headingOf={() => 'By party'}
        renderItem={(party) => (
          <Card onPress={() => nav.go('Statement', { partyId: party.partyId })}>
            <NamedAmount name={party.partyName} paise={party.tdsPaise} />
            <Quarters deducted={party} />
          </Card>
        )}
        aside={
          total &&
          hasAny && (
            <Card role="group" aria-label="All parties" gap="$tight" padding="$margin">
              <Caption>To match with Form 26AS</Caption>
              <BigAmount paise={total.tdsPaise} />
              <Quarters deducted={total} />
            </Card>
          )
        }
        empty={{
          icon: Percent,
          title: 'No TDS this year',
          message: 'TDS that you enter with a payment shows here, by party and quarter.',
        }}
      />
    </Screen>
  );
}
