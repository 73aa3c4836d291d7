import { Phone } from '@icons/Phone';
import { DELIVERY_MODE_LABELS, RISK_LABELS } from '@lorrybook/domain/bookings/carriage';
import { filledDetails } from '@lorrybook/domain/bookings/details';
import { formatEwayBill } from '@lorrybook/domain/bookings/eway-bill';
import { extraCharges } from '@lorrybook/domain/bookings/named-charges';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { describePlace } from '@lorrybook/domain/bookings/route';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import { chargesTotal, lineKg } from '@lorrybook/domain/bookings/totals';
import { shownCustomValues } from '@lorrybook/domain/company/custom-values';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { formatRupees, groupDigits } from '@lorrybook/domain/money';
import { addressOf } from '@lorrybook/domain/parties/address';
import type { Party } from '@lorrybook/domain/parties/calls';
import { bookedRate } from '@lorrybook/domain/rates/quote';
import { formatDay } from '@lorrybook/domain/time';
import { countOf, formatKg } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import {
  Caption,
  Column,
  Group,
  LinkRow,
  Pill,
  PressableRow,
  Row,
  Strong,
  toastFailure,
  ValueRow,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { callPhone } from '@/platform/links';

interface FactsProps {
  booking: ConsignmentDetail;
}

function PartyRow({ part, party }: { part: string; party: Party }): ReactNode {
  const nav = useNav();
  return (
    <Row paddingRight="$apart">
      <Column flex={1}>
        <PressableRow onPress={() => nav.go('Party', { id: party.id })}>
          <Column paddingHorizontal="$margin" paddingVertical="$apart" gap="$hair">
            <Caption>{part}</Caption>
            <Strong>{party.name}</Strong>
            <Caption>{addressOf(party)}</Caption>
            <Caption>
              {[formatPhone(party.phone), party.gstin].filter(Boolean).join(' · ')}
            </Caption>
          </Column>
        </PressableRow>
      </Column>
      {party.phone ? (
        <Pill
          icon={Phone}
          label={`Call ${party.name}`}
          onPress={() => callPhone(party.phone).catch(toastFailure)}
        />
      ) : null}
    </Row>
  );
}

export function BookingParties({ booking }: FactsProps): ReactNode {
  return (
    <Group>
      <PartyRow part="Consignor" party={booking.consignor} />
      <PartyRow part="Consignee" party={booking.consignee} />
      {booking.payer && <PartyRow part="Third-party payer" party={booking.payer} />}
    </Group>
  );
}

export function BookingGoods({ booking }: FactsProps): ReactNode {
  const { packages, packageCount, weightKg, declaredValuePaise } = booking;
  const worth = (paise: number): string =>
    paise > 0 ? ` · worth ${formatRupees(paise, { short: true })}` : '';
  return (
    <Group title="Load">
      {booking.vehicleType && (
        <ValueRow label="Vehicle type" value={booking.vehicleType} />
      )}
      {booking.capacityT !== null && (
        <ValueRow label="Capacity" value={`${booking.capacityT} t`} />
      )}
      {packages.map((line) => (
        <ValueRow
          key={line.id}
          label={line.description || 'Packages'}
          detail={
            (line.totalWeightKg
              ? countOf(line.count, 'package')
              : `${groupDigits(String(line.count))} × ${formatKg(line.weightKg)}`) +
            worth(line.declaredValuePaise)
          }
          value={formatKg(lineKg(line))}
        />
      ))}
      {packages.length > 1 && (
        <ValueRow
          strong
          label="Total"
          detail={countOf(packageCount, 'package') + worth(declaredValuePaise)}
          value={formatKg(weightKg)}
        />
      )}
      {booking.chargedWeightKg && (
        <ValueRow label="Charged weight" value={formatKg(booking.chargedWeightKg)} />
      )}
    </Group>
  );
}

export function BookingCharges({ booking }: FactsProps): ReactNode {
  const { freightPaise, loadingPaise, otherPaise } = booking;
  return (
    <Group title="Charges">
      <ValueRow
        label="Freight terms"
        value={FREIGHT_TERMS_LABELS[booking.freightTerms]}
      />
      <ValueRow
        label="Freight"
        detail={bookedRate(booking) ?? undefined}
        value={formatRupees(freightPaise)}
      />
      {extraCharges(booking).map(({ label, paise }) => (
        <ValueRow key={label} label={label} value={formatRupees(paise)} />
      ))}
      {loadingPaise + otherPaise > 0 && (
        <ValueRow strong label="As booked" value={formatRupees(chargesTotal(booking))} />
      )}
    </Group>
  );
}

export function BookingDetails({
  booking,
  onEwayBill,
}: FactsProps & { onEwayBill?: () => void }): ReactNode {
  const { customFields } = useMe().company;
  const { ewayBillNo, ewayBillExpiry } = booking;
  const bill = {
    label: 'E-way bill',
    value: ewayBillNo ? formatEwayBill(ewayBillNo) : 'None',
    detail: ewayBillExpiry ? `Until ${formatDay(ewayBillExpiry)}` : undefined,
  };
  return (
    <Group title="Details">
      {booking.paperNumber && (
        <ValueRow label="Paper LR number" value={booking.paperNumber} />
      )}
      <ValueRow label="From branch" value={booking.originBranchName} />
      <ValueRow
        label="Pickup"
        value={describePlace(booking.originCity, booking.pickupStateCode)}
      />
      <ValueRow
        label="Destination"
        value={describePlace(booking.destCity, booking.destStateCode)}
      />
      {booking.destBranchName && (
        <ValueRow label="Delivery branch" value={booking.destBranchName} />
      )}
      {booking.deliveryMode && (
        <ValueRow label="Delivery" value={DELIVERY_MODE_LABELS[booking.deliveryMode]} />
      )}
      {booking.risk && <ValueRow label="Risk" value={RISK_LABELS[booking.risk]} />}
      <ValueRow label="Pickup date" value={formatDay(booking.pickupDate)} />
      <ValueRow label="Expected by" value={formatDay(booking.expectedDate)} />
      {onEwayBill ? <LinkRow {...bill} onPress={onEwayBill} /> : <ValueRow {...bill} />}
      {shownCustomValues(customFields, booking.custom).map(({ key, label, text }) => (
        <ValueRow key={key} label={label} value={text} />
      ))}
      {filledDetails(booking).map(({ name, label, text }) => (
        <ValueRow key={name} label={label} detail={text} />
      ))}
    </Group>
  );
}
