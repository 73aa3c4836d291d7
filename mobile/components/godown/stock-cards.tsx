import type {
  ComingTruck,
  HeldGoods,
  Shortage,
  StockTotals,
} from '@lorrybook/domain/godown/calls';
import { formatRupees } from '@lorrybook/domain/money';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { daysBetween, formatInstant, indianDay } from '@lorrybook/domain/time';
import { stillAboard } from '@lorrybook/domain/trips/stops';
import { countOf, formatKg } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { StatusBadge } from '@/components/bookings/StatusBadge';
import { Badge, Button, Caption, Card, Row, Spread, Strong } from '@/components/kit';
import { LastSeenLine } from '@/components/tracking/LastSeenLine';
import { useTrip } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';

export function describeBulk(
  { packageCount, weightKg }: Pick<StockTotals, 'packageCount' | 'weightKg'>,
  between = ' · '
): string {
  return [
    packageCount > 0 && countOf(packageCount, 'package'),
    weightKg > 0 && formatKg(weightKg),
  ]
    .filter(Boolean)
    .join(between);
}

function ToPay({ paise }: { paise: number }): ReactNode {
  if (paise === 0) return null;
  return (
    <Caption fontFamily="$bold" color="$waiting">
      To Pay {formatRupees(paise)}
    </Caption>
  );
}

export function TruckCard({
  truck,
  branchId,
}: {
  truck: ComingTruck;
  branchId: string;
}): ReactNode {
  const nav = useNav();
  const { tripId } = truck;
  // Reading the trip here keeps its challan on the device, to be counted with no signal.
  const { trip } = useTrip(tripId);
  const isEmptied = trip && stillAboard(trip).length === 0;
  return (
    <Card gap="$tight" paddingVertical="$apart">
      <Spread>
        <Strong>{truck.vehicleNo}</Strong>
        <Caption>{truck.tripNumber}</Caption>
      </Spread>
      <Caption color="$ink">
        Left {truck.fromCity} {formatInstant(truck.startedAt)}
      </Caption>
      <Caption>
        {[countOf(truck.count, 'consignment'), describeBulk(truck)]
          .filter(Boolean)
          .join(' · ')}
      </Caption>
      <ToPay paise={truck.collectPaise} />
      <LastSeenLine tripId={tripId} />
      <Row gap="$near" paddingTop="$close">
        <Button
          grow
          kind="secondary"
          size="small"
          label="Open trip"
          onPress={() => nav.go('TripDetail', { id: tripId })}
        />
        <Button
          grow
          size="small"
          label={isEmptied ? 'Received' : 'Receive'}
          spokenLabel={`Receive ${truck.vehicleNo}`}
          disabled={isEmptied}
          onPress={() => nav.go('Unload', { tripId, branchId })}
        />
      </Row>
    </Card>
  );
}

export function HeldCard({ goods }: { goods: HeldGoods }): ReactNode {
  const nav = useNav();
  const days = daysBetween(indianDay(goods.since), serverToday());
  const { missingCount, vehicleNo } = goods;
  return (
    <Card
      gap="$tight"
      paddingVertical="$apart"
      onPress={() => nav.go('BookingDetail', { id: goods.id })}
    >
      <Spread>
        <Caption fontFamily="$bold">{goods.number}</Caption>
        {goods.flag ? (
          <StatusBadge booking={goods} />
        ) : (
          <Badge
            label={days > 0 ? `Held ${countOf(days, 'day')}` : 'Came today'}
            tone={days > 0 ? 'waiting' : undefined}
          />
        )}
      </Spread>
      <Strong numberOfLines={1}>
        {goods.destCity} · {goods.consigneeName}
      </Strong>
      <Spread>
        <Caption>
          {describeBulk({ ...goods, packageCount: goods.packageCount - missingCount })}
        </Caption>
        <ToPay paise={goods.collectPaise} />
      </Spread>
      {missingCount > 0 && (
        <Caption color="$fault">
          {countOf(missingCount, 'package')} went short on the way
        </Caption>
      )}
      {vehicleNo && <Caption color="$moving">Goes on {vehicleNo}</Caption>}
    </Card>
  );
}

export function ShortageCard({
  shortage,
  onPress,
}: {
  shortage: Shortage;
  onPress: () => void;
}): ReactNode {
  return (
    <Card gap="$tight" paddingVertical="$apart" onPress={onPress}>
      <Caption fontFamily="$bold">{shortage.number}</Caption>
      <Strong color="$fault">{describeLoss(shortage)}</Strong>
      <Caption>
        Off {shortage.vehicleNo} ({shortage.tripNumber}) at {shortage.placeName}
      </Caption>
    </Card>
  );
}
