import { BellOff } from '@icons/BellOff';
import { Check } from '@icons/Check';
import { MessageCircle } from '@icons/MessageCircle';
import { Phone } from '@icons/Phone';
import type { Branch } from '@lorrybook/domain/company/branches';
import { arrivalMessage } from '@lorrybook/domain/counter/arrival-message';
import { type Callee, MAX_COUNTER_LRS } from '@lorrybook/domain/counter/calls';
import { daysHeld } from '@lorrybook/domain/counter/dues';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { formatInstant } from '@lorrybook/domain/time';
import { countOf, someOf } from '@lorrybook/domain/words';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { markInformed } from '@/actions/counter';
import { serverNow } from '@/api/clock';
import { useMe } from '@/api/session';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  Pill,
  Row,
  Spread,
  Strong,
  useAction,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { callPhone, openWhatsApp } from '@/platform/links';

export function CalleeCard({
  branch,
  callee,
}: {
  branch: Branch;
  callee: Callee;
}): ReactNode {
  const nav = useNav();
  const { company } = useMe();
  const { id, name, phone, goods } = callee;
  const told = goods.flatMap(({ informedAt }) => informedAt ?? []).sort();
  const isInformed = told.length === goods.length;
  const duePaise = sumOf(goods, (each) => each.collectPaise);
  const days = Math.max(0, ...goods.map(({ since }) => daysHeld(since, serverNow())));
  const mark = useAction(async (informed: boolean) => {
    for (const consignmentIds of chunk(idsOf(goods), MAX_COUNTER_LRS))
      await markInformed(branch.id, { consignmentIds, informed });
  });
  return (
    <Card gap="$tight">
      <Spread>
        <Strong>{name}</Strong>
        <Badge
          label={isInformed ? 'Informed' : 'To call'}
          tone={isInformed ? 'good' : 'waiting'}
        />
      </Spread>
      <Caption color="$ink">{someOf(goods.map(({ number }) => number))}</Caption>
      <Caption>
        {countOf(
          sumOf(goods, (each) => each.packageCount - each.shortCount),
          'package'
        )}{' '}
        · {days === 0 ? 'came today' : `held ${countOf(days, 'day')}`}
        {isInformed && ` · told ${formatInstant(told.at(-1) ?? '')}`}
      </Caption>
      {duePaise > 0 && <Strong color="$waiting">To Pay {formatRupees(duePaise)}</Strong>}
      <Row gap="$near" paddingTop="$close">
        {phone ? (
          <>
            <Pill icon={Phone} label={`Call ${name}`} onPress={() => callPhone(phone)} />
            <Pill
              icon={MessageCircle}
              label={`WhatsApp ${name}`}
              onPress={() => openWhatsApp(phone, arrivalMessage(company, branch, callee))}
            />
          </>
        ) : null}
        <Pill
          icon={isInformed ? BellOff : Check}
          label={`Mark ${name} as ${isInformed ? 'not informed' : 'informed'}`}
          onPress={() => mark.run(!isInformed)}
        />
        <Column flex={1}>
          <Button
            kind="secondary"
            size="small"
            label="Deliver"
            spokenLabel={`Deliver to ${name}`}
            onPress={() =>
              nav.go('CounterDelivery', { branchId: branch.id, consigneeId: id })
            }
          />
        </Column>
      </Row>
    </Card>
  );
}
