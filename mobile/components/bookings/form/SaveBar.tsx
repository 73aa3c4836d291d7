import { Printer } from '@icons/Printer';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import { askedFor } from '@lorrybook/domain/invoices/whole-rupees';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Caption, Column, Pill, Row, Strong } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { useLoadTotals, useMoneyTotals } from '@/features/bookings/running-totals';

interface SaveBarProps extends FormPart {
  busy: boolean;
  onSave: () => unknown;
  onPrint: (() => unknown) | undefined;
}

function Totals({ form }: FormPart): ReactNode {
  const [type, vehicleType, capacityT, freightTerms] = useWatch({
    control: form.control,
    name: ['type', 'vehicleType', 'capacityT', 'freightTerms'],
  });
  const load = useLoadTotals(form);
  const { subtotalPaise, totalPaise } = useMoneyTotals(form);
  const askedPaise = askedFor(freightTerms, totalPaise);
  return (
    <Column flex={1} role="group" aria-label="Totals">
      <Row columnGap="$close" alignItems="baseline" flexWrap="wrap">
        <Strong fontSize="$figure" lineHeight="$figure">
          {formatRupees(subtotalPaise, { short: true })}
        </Strong>
        {askedPaise !== subtotalPaise && (
          <Caption>
            {formatRupees(askedPaise, { short: true })}{' '}
            {totalPaise === subtotalPaise ? 'rounded' : 'with GST'}
          </Caption>
        )}
      </Row>
      <Caption numberOfLines={1}>
        {describeLoad({ type, vehicleType, capacityT, ...load })}
      </Caption>
    </Column>
  );
}

export function SaveBar({ form, busy, onSave, onPrint }: SaveBarProps): ReactNode {
  return (
    <Row gap="$apart">
      <Totals form={form} />
      {onPrint && (
        <Pill
          icon={Printer}
          label="Save and print LR"
          text="LR"
          disabled={busy}
          onPress={onPrint}
        />
      )}
      <Column minWidth="$cellXs">
        <Button label="Save" busy={busy} onPress={onSave} />
      </Column>
    </Row>
  );
}
