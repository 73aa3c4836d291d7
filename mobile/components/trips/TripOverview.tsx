import { PackagePlus } from '@icons/PackagePlus';
import { Phone } from '@icons/Phone';
import { ScanLine } from '@icons/ScanLine';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { t } from '@lorrybook/domain/language/translate';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { formatInstant } from '@lorrybook/domain/time';
import type { Taking, TripDetail } from '@lorrybook/domain/trips/record';
import { driverOf, isHired, type Trip } from '@lorrybook/domain/trips/record';
import { describeJourney, isForBranch, stillAboard } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { TripCashRow } from '@/components/cash/TripCashRow';
import { UnloadingReports } from '@/components/godown/UnloadingReports';
import { TripAccountRow } from '@/components/hire/TripAccountRow';
import {
  Body,
  Button,
  Caption,
  Card,
  Column,
  Divider,
  Pill,
  Row,
  Spread,
  Strong,
  type Tone,
} from '@/components/kit';
import { LocationStatus } from '@/components/sync/LocationStatus';
import { TripTracking } from '@/components/tracking/TripTracking';
import { isDrivenBy, useIsStaff } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';
import { callPhone } from '@/platform/links';
import { DriverLinkButton } from './DriverLinkButton';
import { HeldSteps } from './HeldSteps';
import { LoadMeter } from './LoadMeter';
import { TripBadge } from './TripBadge';
import { TripNotices } from './TripNotices';
import type { OnTrip } from './TripSheets';
import { endLabel, progressLabel } from './wording';

function DriverRow({ trip }: { trip: Trip }): ReactNode {
  const { name, phone } = driverOf(trip);
  const role = isHired(trip) ? `Hired truck, updated by ${trip.driverName}` : t('Driver');
  return (
    <Row gap="$near">
      <Column flex={1}>
        <Body>{name}</Body>
        <Caption>{phone ? `${formatPhone(phone)} · ${role}` : role}</Caption>
      </Column>
      {phone && (
        <Pill
          icon={Phone}
          label={t('Call {name}', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
    </Row>
  );
}

/** A trip that was saved on the device by an earlier release has no such list. */
function FormerDrivers({
  trip: { formerDrivers = [] },
}: {
  trip: TripDetail;
}): ReactNode {
  return formerDrivers.map(({ name, until }) => (
    <Caption key={until}>
      {name} had it until {formatInstant(until)}
    </Caption>
  ));
}

function MoneyRow({
  label,
  paise,
  tone,
}: {
  label: string;
  paise: number;
  tone: Tone;
}): ReactNode {
  if (!paise) return null;
  return (
    <Spread>
      <Caption>{label}</Caption>
      <Caption fontFamily="$bold" color={`$${tone}`}>
        {formatRupees(paise)}
      </Caption>
    </Spread>
  );
}

/** Cash and UPI apart, and by driver where the trip has had more than one. */
function Takings({ trip }: { trip: TripDetail }): ReactNode {
  const isShared = trip.formerDrivers?.length > 0;
  const labels = { cash: t('Cash collected'), upi: t('UPI collected') };
  const takings = trip.consignments.flatMap((leg) => leg.takings ?? []);
  const labelOf = ({ method, name }: Taking): string =>
    isShared ? `${labels[method]} · ${name}` : labels[method];
  return [...groupBy(takings, labelOf)].map(([label, own]) => (
    <MoneyRow
      key={label}
      label={label}
      paise={sumOf(own, (each) => each.amountPaise)}
      tone="good"
    />
  ));
}

/** All that stands above a trip's stops. */
export function TripOverview({ trip, onOpen }: OnTrip): ReactNode {
  const nav = useNav();
  const staff = useIsStaff();
  const atTheWheel = isDrivenBy(trip, useMe().member.id);
  const { startedAt, endedAt, endReason } = trip;
  const isOpen = trip.status !== 'completed';
  // On the road a driver needs the room for the next stop.
  const showsMeter = staff || trip.status === 'planned';
  const collectPaise = sumOf(trip.consignments, (leg) =>
    isForBranch(trip, leg) ? 0 : leg.collectPaise
  );
  const unpaidPaise = sumOf(trip.consignments, (leg) => leg.unpaidPaise ?? 0);
  return (
    <>
      <TripNotices trip={trip} />
      <HeldSteps trip={trip} />
      {atTheWheel && trip.status === 'running' && <LocationStatus tripId={trip.id} />}
      <Card gap="$easy">
        <Column gap="$hair">
          <Spread rowGap="$tight">
            <Strong fontSize="$heading" lineHeight="$heading">
              {describeJourney(trip)}
            </Strong>
            <TripBadge trip={trip} />
          </Spread>
          {startedAt && (
            <Caption>
              {t('Left {time} · {progress}', {
                time: formatInstant(startedAt),
                progress: progressLabel(trip),
              })}
            </Caption>
          )}
          {endedAt && (
            <Caption>
              {endLabel(trip)} {formatInstant(endedAt)}
              {endReason && ` · ${endReason}`}
            </Caption>
          )}
        </Column>
        {showsMeter && stillAboard(trip).length > 0 && (
          <LoadMeter load={trip.consignments} capacityKg={trip.capacityKg} />
        )}
        <MoneyRow label={t('Still to collect')} paise={collectPaise} tone="waiting" />
        <MoneyRow label={t('Not paid at the door')} paise={unpaidPaise} tone="fault" />
        <Takings trip={trip} />
        {!atTheWheel && <Divider />}
        {!atTheWheel && <DriverRow trip={trip} />}
        {staff && isHired(trip) && <DriverLinkButton trip={trip} />}
        <FormerDrivers trip={trip} />
      </Card>
      <UnloadingReports trip={trip} />
      <TripCashRow tripId={trip.id} />
      {staff && <TripAccountRow trip={trip} />}
      {startedAt && staff && !atTheWheel && <TripTracking tripId={trip.id} />}
      {staff && isOpen && (
        <Row gap="$near" flexWrap="wrap">
          <Button
            grow
            kind="secondary"
            size="small"
            icon={PackagePlus}
            label="Add consignments"
            onPress={() => onOpen({ name: 'load' })}
          />
          <Button
            grow
            kind="secondary"
            size="small"
            icon={ScanLine}
            label="Scan"
            onPress={() => nav.go('Scan', { tripId: trip.id })}
          />
        </Row>
      )}
    </>
  );
}
