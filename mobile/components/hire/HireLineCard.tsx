import type { HireLine } from '@lorrybook/domain/hire/calls';
import { lineDetail, lineLabel } from '@lorrybook/domain/hire/wording';
import type { ReactNode } from 'react';
import { NamedAmount } from '@/components/invoices/amounts';
import { Caption, Card, Spread } from '@/components/kit';

interface HireLineCardProps {
  line: HireLine;
  /** Before its details. */
  lead?: string;
  /** At the right of them. */
  aside: string | null;
  onPress?: () => unknown;
}

export function HireLineCard({
  line,
  lead,
  aside,
  onPress,
}: HireLineCardProps): ReactNode {
  return (
    <Card gap="$hair" paddingVertical="$easy" onPress={onPress}>
      <NamedAmount name={lineLabel(line)} paise={line.owedPaise} />
      <Spread>
        <Caption>
          {[lead, lineDetail(line), line.isReversed && 'Reversed']
            .filter(Boolean)
            .join(' · ')}
        </Caption>
        <Caption>{aside}</Caption>
      </Spread>
    </Card>
  );
}
