import type { TripResult } from '@lorrybook/domain/hire/calls';
import type { ReactNode } from 'react';
import { BigAmount, MoneyLine } from '@/components/invoices/amounts';
import { Caption, Card } from '@/components/kit';

export function ResultLines({
  result,
  minor,
}: {
  result: TripResult;
  minor?: boolean;
}): ReactNode {
  const costs = { Hire: result.hireCostPaise, Expenses: result.expensesPaise };
  return (
    <>
      <MoneyLine minor={minor} label="Freight" paise={result.freightPaise} />
      {Object.entries(costs).map(([label, paise]) =>
        paise === 0 ? null : (
          <MoneyLine key={label} minor={minor} label={label} paise={-paise} />
        )
      )}
    </>
  );
}

export function ResultCard({ result }: { result: TripResult }): ReactNode {
  return (
    <Card role="group" aria-label="Result" gap="$tight" padding="$margin">
      <Caption>{result.profitPaise < 0 ? 'Loss' : 'Profit'}, before GST</Caption>
      <BigAmount paise={result.profitPaise} />
      <ResultLines result={result} />
    </Card>
  );
}
