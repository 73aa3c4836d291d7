import { ewayBillSchema } from '@lorrybook/domain/bookings/input';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { dayDoubt } from '@lorrybook/domain/doubts';
import type { ReactNode } from 'react';
import { saveEwayBill } from '@/actions/bookings';
import { serverToday } from '@/api/clock';
import { FormSheet, useSchemaForm } from '@/components/kit';
import { EwayBillFields } from '../EwayBillFields';

interface EwayBillSheetProps {
  booking: Consignment;
  onClose: () => void;
}

export function EwayBillSheet({ booking, onClose }: EwayBillSheetProps): ReactNode {
  const { id, ewayBillNo, ewayBillExpiry } = booking;
  const form = useSchemaForm(ewayBillSchema, { ewayBillNo, ewayBillExpiry });
  return (
    <FormSheet
      title="E-way bill"
      form={form}
      doubtsOf={(body) => [dayDoubt('Valid until', body.ewayBillExpiry, serverToday())]}
      onSave={(_, edit) => saveEwayBill(id, edit)}
      onClose={onClose}
    >
      <EwayBillFields control={form.control} />
    </FormSheet>
  );
}
