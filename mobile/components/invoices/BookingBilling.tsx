import { CircleMinus } from '@icons/CircleMinus';
import { CirclePlus } from '@icons/CirclePlus';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import {
  billingCalls,
  CHARGE_HEAD_LABELS,
  type ConsignmentBilling,
} from '@lorrybook/domain/invoices/billing-calls';
import { excessReceived } from '@lorrybook/domain/invoices/excess';
import { waitsForDelivery } from '@lorrybook/domain/invoices/status';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { askedFor } from '@lorrybook/domain/invoices/whole-rupees';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { receiveForBooking } from '@/actions/payments';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  Banner,
  Button,
  Column,
  Group,
  LinkRow,
  Loaded,
  Row,
  Section,
  toastDone,
} from '@/components/kit';
import { statusBadge } from '@/features/invoices/status-words';
import { useNav } from '@/navigation/useNav';
import { AdjustmentSheet } from './AdjustmentSheet';
import { MoneyLine } from './amounts';
import { EntryRow } from './EntryRow';
import { PaymentRow, whenAndWho } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';

function Sum({ booking, billing }: BillingProps): ReactNode {
  const { treatment } = billing;
  const leftToCollectPaise = askedFor(booking.freightTerms, billing.leftToCollectPaise);
  const roundOffPaise =
    leftToCollectPaise - billing.leftToCollectPaise - billing.writtenOffPaise;
  return (
    <Column role="group" aria-label="Amount to collect" gap="$close" padding="$margin">
      <MoneyLine label="Charges" paise={billing.subtotalPaise} />
      <MoneyLine
        label={
          treatment === 'forward'
            ? `GST at ${billing.taxRatePct}%`
            : `GST (${TREATMENT_LABELS[treatment].toLowerCase()})`
        }
        paise={billing.taxPaise}
      />
      {roundOffPaise !== 0 && <MoneyLine label="Round off" paise={roundOffPaise} />}
      {billing.receivedPaise > 0 && (
        <MoneyLine label="Received" paise={-billing.receivedPaise} />
      )}
      {excessReceived(billing) > 0 ? (
        <MoneyLine
          strong
          label="Received in excess"
          paise={excessReceived(billing)}
          tone="waiting"
        />
      ) : (
        <MoneyLine
          strong
          label="Left to collect"
          paise={leftToCollectPaise}
          tone={leftToCollectPaise > 0 ? undefined : 'good'}
        />
      )}
    </Column>
  );
}

interface BillingProps {
  booking: ConsignmentDetail;
  billing: ConsignmentBilling;
}

function Billing({ booking, billing }: BillingProps): ReactNode {
  const nav = useNav();
  const [sheet, setSheet] = useState<'adjustment' | 'receipt' | 'refund' | null>(null);
  const { invoice, refundDuePaise } = billing;
  const isAdmin = useMe().member.role === 'admin';
  const isLive = booking.status !== 'cancelled';
  const small = { kind: 'secondary', size: 'small', grow: true } as const;
  const close = (): void => setSheet(null);
  return (
    <>
      {refundDuePaise > 0 && (
        <Banner
          title={`${formatRupees(refundDuePaise)} to refund`}
          message={
            isLive
              ? 'It came from a party who no longer pays this freight, and stays in their account. An admin records its refund, or reverses the receipt so that it can be recorded for the new payer.'
              : 'Once it is paid back, an admin records the refund.'
          }
          action={
            isAdmin ? { label: 'Refund', onPress: () => setSheet('refund') } : undefined
          }
        />
      )}
      {isLive && excessReceived(billing) > 0 && (
        <Banner
          title="More was received than is due"
          message="If a receipt is wrong, an admin reverses it. Otherwise the rest stays in the payer’s credit."
        />
      )}
      <Group>
        {invoice && (
          <LinkRow
            icon={ReceiptIndianRupee}
            label={
              invoice.number ?? (invoice.automatic ? 'Automatic draft' : 'Draft invoice')
            }
            detail={`${invoice.partyName} · ${formatRupees(invoice.totalPaise)}`}
            value={statusBadge(invoice).label}
            tone={statusBadge(invoice).tone}
            onPress={() => nav.go('InvoiceDetail', { id: invoice.id })}
          />
        )}
        {billing.adjustments.map(({ id, reason, amountPaise, head, at, byName }) => (
          <EntryRow
            key={id}
            icon={amountPaise > 0 ? CirclePlus : CircleMinus}
            title={reason}
            paise={amountPaise}
            lines={[`${CHARGE_HEAD_LABELS[head]} · ${whenAndWho(at, byName)}`]}
          />
        ))}
        {billing.receipts.map((receipt) => (
          <PaymentRow key={receipt.id} payment={receipt} />
        ))}
        {isLive && <Sum booking={booking} billing={billing} />}
      </Group>
      {waitsForDelivery(booking.status) && !invoice && !booking.flag && (
        <Banner
          title="Waits for delivery"
          message="Goods that have arrived can be invoiced once they are delivered."
        />
      )}
      {billing.canInvoice && billing.subtotalPaise === 0 && (
        <Banner
          title="Unpriced"
          message="It stays unbilled until you add its freight, with Charge or deduct."
        />
      )}
      {billing.canInvoice && (
        <Button
          icon={ReceiptIndianRupee}
          label="Create Invoice"
          kind={booking.status === 'delivered' ? 'primary' : 'secondary'}
          onPress={() => nav.go('InvoiceForm', { consignmentIds: [booking.id] })}
        />
      )}
      <Row gap="$near" flexWrap="wrap">
        {billing.canAdjust && (
          <Button
            {...small}
            label="Charge or deduct"
            onPress={() => setSheet('adjustment')}
          />
        )}
        {isLive && billing.leftToCollectPaise > 0 && (
          <Button {...small} label="Record receipt" onPress={() => setSheet('receipt')} />
        )}
      </Row>
      {sheet === 'adjustment' && (
        <AdjustmentSheet consignmentId={booking.id} onClose={close} />
      )}
      {sheet === 'refund' && billing.refundPartyId && (
        <RefundSheet
          partyId={billing.refundPartyId}
          consignmentId={booking.id}
          mostPaise={refundDuePaise}
          onClose={close}
        />
      )}
      {sheet === 'receipt' && (
        <PaymentSheet
          title="Record receipt"
          note={`Money taken on ${booking.number} counts towards its invoice.`}
          method="cash"
          duePaise={
            askedFor(booking.freightTerms, billing.leftToCollectPaise) ||
            billing.leftToCollectPaise
          }
          payments={billing.receipts}
          taxablePaise={billing.subtotalPaise}
          onClose={close}
          onSave={async (body) => {
            await receiveForBooking(booking.id, body);
            toastDone('Receipt recorded');
          }}
        />
      )}
    </>
  );
}

/** A booking's money: its invoice, later charges, receipts and what is left to collect. */
export function BookingBilling({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const query = useCall(billingCalls.ofConsignment, { params: { id: booking.id } });
  if (booking.status === 'cancelled' && !query.data?.receipts.length) return null;
  return (
    <Section title="Billing">
      <Loaded query={query}>
        {(billing) => <Billing booking={booking} billing={billing} />}
      </Loaded>
    </Section>
  );
}
