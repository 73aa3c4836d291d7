import { Circle } from '@icons/Circle';
import { CircleCheck } from '@icons/CircleCheck';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { Body, Caption, Card, Column, Row, Spread, Strong } from '@/components/kit';
import type { Candidate } from '@/features/invoices/invoice-choice';
import { misfit } from '@/features/invoices/invoice-choice';
import type { InvoiceChoice } from '@/features/invoices/useInvoiceChoice';

interface CandidateCardProps {
  candidate: Candidate;
  choice: Pick<InvoiceChoice, 'chosenIds' | 'basis' | 'choose'>;
}

export function CandidateCard({ candidate, choice }: CandidateCardProps): ReactNode {
  const { id } = candidate;
  const { chosenIds, choose } = choice;
  const isChosen = chosenIds.includes(id);
  const reason = misfit(candidate, choice.basis);
  const fits = isChosen || !reason;
  const toggle = (): void =>
    choose(isChosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
  return (
    <Card
      checked={isChosen}
      borderColor="transparent"
      paddingVertical="$easy"
      onPress={fits ? toggle : undefined}
    >
      <Row gap="$apart">
        {isChosen ? (
          <CircleCheck size="$iconMedium" color="$marigold" />
        ) : (
          <Circle size="$iconMedium" color={fits ? '$inkSoft' : '$line'} />
        )}
        <Column flex={1}>
          <Spread>
            <Strong color={fits ? '$ink' : '$inkSoft'}>{candidate.number}</Strong>
            <Body color={isChosen ? '$ink' : '$inkSoft'}>
              {candidate.subtotalPaise > 0
                ? formatRupees(candidate.subtotalPaise)
                : 'Unpriced'}
            </Body>
          </Spread>
          <Caption>
            {candidate.originCity} to {candidate.destCity} ·{' '}
            {formatDay(candidate.pickupDate, 'D MMM')}
            {candidate.status === 'in_transit' && ' · In transit'}
          </Caption>
          {!fits && <Caption color="$waiting">Needs its own invoice: {reason}</Caption>}
        </Column>
      </Row>
    </Card>
  );
}
