import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Amount, Body, Caption, Row, Spread, Strong, type Tone } from '@/components/kit';
import { LEADING, TEXT } from '@/theme/scale';

export const STRUCK = { color: '$inkSoft', textDecorationLine: 'line-through' } as const;

/** The big figure, which steps down in size rather than wrap in crores. */
export function BigAmount({
  paise,
  struck,
}: {
  paise: number;
  struck?: boolean;
}): ReactNode {
  const text = formatRupees(paise);
  return (
    <Amount
      maxFontSizeMultiplier={1.2}
      {...(text.length > 12 && {
        fontSize: TEXT.longAmount,
        lineHeight: LEADING.longAmount,
      })}
      {...(struck && STRUCK)}
    >
      {text}
    </Amount>
  );
}

interface NamedAmountProps {
  name: string;
  paise: number;
  tone?: Tone;
  /** It no longer counts. */
  struck?: boolean;
}

/** The first line of a card in a list. A long name gives the amount up to half of it. */
export function NamedAmount({ name, paise, tone, struck }: NamedAmountProps): ReactNode {
  return (
    <Spread>
      <Strong numberOfLines={1} flexGrow={1} flexBasis={0} minWidth="45%">
        {name}
      </Strong>
      <Strong color={`$${tone ?? 'ink'}`} {...(struck && STRUCK)}>
        {formatRupees(paise)}
      </Strong>
    </Spread>
  );
}

interface MoneyLineProps {
  label: string;
  paise: number;
  strong?: boolean;
  /** Part of the line above. */
  minor?: boolean;
  tone?: Tone;
}

/** One line of a sum, set close to its neighbours. */
export function MoneyLine({
  label,
  paise,
  strong,
  minor,
  tone,
}: MoneyLineProps): ReactNode {
  const Words = strong ? Strong : minor ? Caption : Body;
  return (
    <Row justifyContent="space-between" gap="$apart">
      <Words color={strong ? '$ink' : '$inkSoft'} paddingLeft={minor ? '$apart' : 0}>
        {label}
      </Words>
      <Words flexShrink={0} color={`$${tone ?? (minor ? 'inkSoft' : 'ink')}`}>
        {formatRupees(paise)}
      </Words>
    </Row>
  );
}
