import { Ellipsis } from '@icons/Ellipsis';
import { Phone } from '@icons/Phone';
import { t, tCount } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import { formatInstant } from '@lorrybook/domain/time';
import { carriedCount } from '@lorrybook/domain/trips/challan';
import type { Leg } from '@lorrybook/domain/trips/record';
import { isForBranch } from '@lorrybook/domain/trips/stops';
import { formatKg } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/components/bookings/StatusBadge';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  Pill,
  Row,
  Strong,
} from '@/components/kit';
import { isProofFor } from '@/features/trips/trip-jobs';
import { useIsStaff } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';
import { callPhone } from '@/platform/links';
import { openMenu } from './menu';
import type { OnTrip } from './TripSheets';
import { noteOf } from './wording';

function goodsLine(leg: Leg): string {
  const { weightKg, goods, vehicleType } = leg;
  const packageCount = carriedCount(leg);
  const size =
    packageCount > 0
      ? [tCount(packageCount, '{n} package', '{n} packages'), formatKg(weightKg)]
      : [vehicleType];
  return [...size, goods].filter(Boolean).join(' · ');
}

function Heading({ leg }: { leg: Leg }): ReactNode {
  const { outcome } = leg;
  return (
    <Row justifyContent="space-between" gap="$near">
      <Caption fontFamily="$bold">{leg.number}</Caption>
      {outcome === 'unloaded' || outcome === 'removed' ? (
        <Badge label={outcome === 'unloaded' ? t('Unloaded') : t('Not loaded')} />
      ) : (
        <StatusBadge booking={leg} />
      )}
    </Row>
  );
}

function PastLeg({ leg }: { leg: Leg }): ReactNode {
  const nav = useNav();
  const isUnsent = useJobs().some((job) => isProofFor(job, leg.id));
  const openBooking = (): void => nav.go('BookingDetail', { id: leg.id });
  return (
    <Card
      gap="$tight"
      paddingVertical="$apart"
      onPress={useIsStaff() ? openBooking : undefined}
    >
      <Heading leg={leg} />
      <Strong numberOfLines={1}>{leg.consignee.name}</Strong>
      {leg.leftAt && <Caption>{formatInstant(leg.leftAt)}</Caption>}
      {leg.collectedPaise > 0 && (
        <Caption>
          {t('Collected {amount}', { amount: formatRupees(leg.collectedPaise) })}
        </Caption>
      )}
      {leg.unpaidPaise > 0 && (
        <Caption color="$fault">
          {t('Not paid: {amount}', { amount: formatRupees(leg.unpaidPaise) })}
        </Caption>
      )}
      {isUnsent && (
        <Caption color="$waiting">
          {t('Proof saved on this device, yet to be sent')}
        </Caption>
      )}
      {leg.note ? (
        <Caption color={leg.outcome === 'delivered' ? '$waiting' : '$inkSoft'}>
          {noteOf(leg)}
        </Caption>
      ) : null}
    </Card>
  );
}

function LegAboard({ trip, leg, onOpen }: OnTrip & { leg: Leg }): ReactNode {
  const nav = useNav();
  const staff = useIsStaff();
  const { consignor, consignee, number } = leg;
  const running = trip.status === 'running';
  const canDeliver = running && leg.status !== 'assigned' && !leg.flag;
  const forBranch = isForBranch(trip, leg);
  const deliver = (): void =>
    nav.go('Deliver', { consignmentId: leg.id, tripId: trip.id });
  // Before the goods are picked up, it is the consignor whom a driver has to find.
  const [near, far] =
    leg.status === 'assigned' ? [consignor, consignee] : [consignee, consignor];
  const more = (): Promise<void> =>
    openMenu(number, [
      staff && {
        label: 'Open booking',
        run: () => nav.go('BookingDetail', { id: leg.id }),
      },
      canDeliver && forBranch && { label: t('Deliver'), run: deliver },
      canDeliver && {
        label: t('Could not deliver'),
        run: () => onOpen({ name: 'attempt', leg }),
      },
      staff &&
        !leg.flag && {
          label: 'Move to another trip',
          run: () => onOpen({ name: 'move', legs: [leg] }),
        },
      (running || staff) && {
        label: running ? t('Unload') : 'Hold off this trip',
        run: () =>
          running
            ? nav.go('Unload', { tripId: trip.id, consignmentId: leg.id })
            : onOpen({ name: 'holdOff', legs: [leg] }),
      },
      far.phone !== '' && {
        label: t('Call {name}', { name: far.name }),
        run: () => callPhone(far.phone),
      },
    ]);
  const nearRole = near === consignor ? t('Consignor') : t('Consignee');
  return (
    <Card gap="$tight" paddingVertical="$apart">
      <Heading leg={leg} />
      <Strong>{consignee.name}</Strong>
      <Caption color="$ink">
        {forBranch
          ? leg.destCity
          : [consignee.address, consignee.city].filter(Boolean).join(', ')}
      </Caption>
      <Caption numberOfLines={2}>{goodsLine(leg)}</Caption>
      <Caption numberOfLines={3}>
        {t('From {name}', { name: consignor.name })}
        {near === consignor &&
          `, ${[consignor.address, leg.originCity].filter(Boolean).join(', ')}`}
      </Caption>
      {leg.remark ? (
        <Caption>{t('Note: {remark}', { remark: leg.remark })}</Caption>
      ) : null}
      {leg.collectPaise > 0 && !forBranch && (
        <Strong color="$waiting">
          {t('Collect {amount}', { amount: formatRupees(leg.collectPaise) })}
        </Strong>
      )}
      {leg.note ? <Caption color="$fault">{noteOf(leg)}</Caption> : null}
      <Row gap="$near" paddingTop="$close" flexWrap="wrap">
        {near.phone ? (
          <Pill
            icon={Phone}
            label={t('Call {role}, {name}', { role: nearRole, name: near.name })}
            text={nearRole}
            onPress={() => callPhone(near.phone)}
          />
        ) : null}
        <Column flexGrow={1}>
          {canDeliver && !forBranch && (
            <Button
              kind="secondary"
              size="small"
              label={t('Deliver')}
              spokenLabel={t('Deliver {number}', { number })}
              onPress={deliver}
            />
          )}
        </Column>
        <Pill icon={Ellipsis} label={t('More for {number}', { number })} onPress={more} />
      </Row>
    </Card>
  );
}

export function LegCard(props: OnTrip & { leg: Leg }): ReactNode {
  return props.leg.outcome ? <PastLeg leg={props.leg} /> : <LegAboard {...props} />;
}
