import type { Ageing } from '@lorrybook/domain/invoices/account-calls';
import { AGEING_BANDS, type AgeingBand } from '@lorrybook/domain/invoices/status';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Body, Caption, Column, Row } from '@/components/kit';

const FILLS = {
  notDuePaise: { backgroundColor: '$good' },
  days1To30Paise: { backgroundColor: '$waiting' },
  days31To60Paise: { backgroundColor: '$marigold' },
  days61To90Paise: { backgroundColor: '$fault', opacity: 0.6 },
  over90Paise: { backgroundColor: '$fault' },
} as const satisfies Record<AgeingBand['key'], object>;

interface AgeingBandsProps {
  ageing: Ageing;
  /** Small, and without the bands that are empty. */
  brief?: boolean;
}

/** What is owed as one bar, cut by how late it is, above the figures. */
export function AgeingBands({ ageing, brief = false }: AgeingBandsProps): ReactNode {
  const owing = AGEING_BANDS.filter(({ key }) => ageing[key] > 0);
  const Words = brief ? Caption : Body;
  return (
    <Column gap={brief ? '$hair' : '$close'}>
      {owing.length > 0 && (
        <Row
          aria-hidden
          gap="$hair"
          marginBottom="$close"
          borderRadius="$pill"
          overflow="hidden"
        >
          {owing.map(({ key }) => (
            <Column
              key={key}
              {...FILLS[key]}
              height={brief ? '$bar' : '$band'}
              minWidth="$bar"
              flexGrow={(100 * ageing[key]) / ageing.outstandingPaise}
            />
          ))}
        </Row>
      )}
      {(brief ? owing : AGEING_BANDS).map(({ key, label, from }) => (
        <Row key={key} gap="$near">
          <Column {...FILLS[key]} width="$dot" height="$dot" borderRadius="$pill" />
          <Words flex={1} color="$inkSoft">
            {from === null ? label : `${label} late`}
          </Words>
          <Words color={ageing[key] > 0 && !brief ? '$ink' : '$inkSoft'}>
            {formatRupees(ageing[key])}
          </Words>
        </Row>
      ))}
    </Column>
  );
}
