import { cashEntryCalls } from '@lorrybook/domain/cash/calls';
import { type CashEntry, titleOf } from '@lorrybook/domain/cash/record';
import { METHOD_LABELS } from '@lorrybook/domain/invoices/record';
import { t, translateKnown } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay, formatTime } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { download } from '@/api/download';
import {
  Badge,
  Button,
  Caption,
  Card,
  Row,
  Spread,
  Strong,
  useAction,
} from '@/components/kit';

interface EntryCardProps {
  entry: CashEntry;
  /** It came after its own day was closed. */
  isLate?: boolean;
  isWaiting?: boolean;
  /** Left out for those who cannot. */
  onReverse?: (entry: CashEntry) => void;
}

export function EntryCard({
  entry,
  isLate,
  isWaiting,
  onReverse,
}: EntryCardProps): ReactNode {
  const { id, cashPaise, bankPaise, method, isReversed, hasBill } = entry;
  const bill = useAction(() =>
    download(
      cashEntryCalls.bill,
      { params: { id } },
      { name: `Bill-${entry.day}.jpg`, mimeType: 'image/jpeg' }
    )
  );
  const paise = cashPaise || bankPaise;
  const offersReversal = onReverse && entry.canReverse;
  const details = [
    formatTime(entry.at),
    entry.about,
    translateKnown(entry.note),
    entry.byName,
  ];
  return (
    <Card gap="$tight">
      <Spread>
        <Strong>{titleOf(entry)}</Strong>
        <Strong color={paise > 0 ? '$good' : '$ink'}>
          {paise > 0 && '+'}
          {formatRupees(paise)}
        </Strong>
      </Spread>
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      <Row gap="$near" flexWrap="wrap">
        {cashPaise === 0 && method && (
          <Badge label={METHOD_LABELS[method]} tone="moving" />
        )}
        {isLate && <Badge label={`Late, for ${formatDay(entry.day)}`} tone="waiting" />}
        {isWaiting && <Badge label={t('Not sent yet')} tone="waiting" />}
        {isReversed && <Badge label={t('Reversed')} tone="fault" />}
        {hasBill && (
          <Button
            kind="secondary"
            size="small"
            label={t('See the bill')}
            busy={bill.busy}
            onPress={bill.run}
          />
        )}
        {offersReversal && (
          <Button
            kind="secondary"
            size="small"
            label="Reverse"
            onPress={() => onReverse(entry)}
          />
        )}
      </Row>
    </Card>
  );
}
