import type { Journey } from '@lorrybook/domain/tracking/journey';
import { type ReactNode, useState } from 'react';
import { Body, Button, Caption, Column, Row } from '@/components/kit';
import { formatRecent } from '@/features/tracking/wording';

const FIRST_FEW = 3;

interface TownsPassedProps {
  towns: Journey['towns'];
  now: number;
}

export function TownsPassed({ towns, now }: TownsPassedProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const isLong = towns.length > FIRST_FEW + 1;
  return (
    <Column gap="$near">
      <Caption fontFamily="$bold">Towns passed</Caption>
      <Column role="list" aria-label="Towns passed" gap="$near">
        {(showsAll || !isLong ? towns : towns.slice(0, FIRST_FEW)).map((town) => (
          <Row key={town.at} role="listitem" justifyContent="space-between" gap="$apart">
            <Body fontSize="$note" numberOfLines={1}>
              {town.city}
            </Body>
            <Caption flexShrink={0}>
              {`${town.byHand ? 'By hand · ' : ''}${formatRecent(town.at, now)}`}
            </Caption>
          </Row>
        ))}
      </Column>
      {isLong && (
        <Column marginBottom="$-near">
          <Button
            kind="plain"
            size="small"
            label={showsAll ? 'Show fewer' : `Show all ${towns.length} towns`}
            onPress={() => setShowsAll(!showsAll)}
          />
        </Column>
      )}
    </Column>
  );
}
