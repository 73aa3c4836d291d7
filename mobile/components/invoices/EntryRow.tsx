import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import {
  Body,
  Caption,
  Column,
  type Icon,
  Row,
  Spread,
  type Tone,
} from '@/components/kit';
import { STRUCK } from './amounts';

interface EntryRowProps {
  icon: Icon;
  title: string;
  paise?: number;
  tone?: Tone;
  /** It no longer counts. */
  struck?: boolean;
  /** When, by whom and why, a line each. */
  lines: readonly (string | false | null)[];
  action?: ReactNode;
}

/** One thing that happened to the money. */
export function EntryRow({
  icon: Glyph,
  title,
  paise,
  tone,
  struck = false,
  lines,
  action,
}: EntryRowProps): ReactNode {
  return (
    <Row
      alignItems="flex-start"
      gap="$apart"
      paddingHorizontal="$margin"
      paddingVertical="$apart"
    >
      <Glyph size="$icon" color="$inkSoft" />
      <Column flex={1} gap="$hair">
        <Spread>
          <Body>{title}</Body>
          {paise !== undefined && (
            <Body color={`$${tone ?? 'ink'}`} {...(struck && STRUCK)}>
              {formatRupees(paise)}
            </Body>
          )}
        </Spread>
        <Row alignItems="flex-start" gap="$near">
          <Caption flex={1}>{lines.filter(Boolean).join('\n')}</Caption>
          {action ? (
            <Column marginRight="$-apart" marginTop="$-near" marginBottom="$-apart">
              {action}
            </Column>
          ) : null}
        </Row>
      </Column>
    </Row>
  );
}
