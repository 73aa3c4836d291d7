import { OctagonX } from '@icons/OctagonX';
import { t } from '@lorrybook/domain/language/translate';
import { flagWarning } from '@lorrybook/domain/messages/notices';
import type { Leg } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit';

/** For goods aboard that the office has withdrawn or sent back. */
export function FlagWarning({ number, flag }: Pick<Leg, 'number' | 'flag'>): ReactNode {
  if (!flag) return null;
  return (
    <Banner
      tone="fault"
      icon={OctagonX}
      title={flagWarning(number, flag)}
      message={t('Keep it aboard until the office says where it goes.')}
    />
  );
}
