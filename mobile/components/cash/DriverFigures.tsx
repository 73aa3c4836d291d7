import type { DriverAccount } from '@lorrybook/domain/cash/record';
import { t } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Group, SummaryCards, ValueRow } from '@/components/kit';
import { holdingOf } from './wording';

export function DriverFigures({
  driver,
  name,
}: {
  driver: DriverAccount;
  name?: string;
}): ReactNode {
  const parts: [string, number][] = [
    [t('From other trips'), driver.carriedPaise],
    [t('Advanced'), driver.advancedPaise],
    [t('Collected'), driver.collectedPaise],
    [t('Spent'), -driver.spentPaise],
    [t('Handed in'), -driver.handedInPaise],
  ];
  const shown = parts.filter(([, paise]) => paise !== 0);
  return (
    <>
      <SummaryCards items={[{ ...holdingOf(driver.balancePaise), detail: name }]} />
      {shown.length > 0 && (
        <Group>
          {shown.map(([label, paise]) => (
            <ValueRow key={label} label={label} value={formatRupees(paise)} />
          ))}
        </Group>
      )}
    </>
  );
}
