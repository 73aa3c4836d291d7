import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { tCount, translateKnown } from '@lorrybook/domain/language/translate';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import type { Named } from '@/features/bookings/form-values';
import { isJobOf, type StoredJob } from '@/outbox/job';

function factsOf(job: StoredJob): unknown[] {
  if (isJobOf(job, bookingCalls.create)) {
    const { packages = [], vehicleType, freightPaise = 0 } = job.input.body;
    const consignee = (job.display as Named | undefined)?.consignee;
    const count = sumOf(packages, (line) => line.count);
    return [
      consignee && `To ${consignee.name}`,
      count > 0 ? tCount(count, '{n} package', '{n} packages') : vehicleType,
      packages[0]?.description,
      formatRupees(freightPaise),
    ];
  }
  if (isJobOf(job, partyCalls.create)) {
    const { phone, city } = job.input.body;
    return [phone && formatPhone(phone), city];
  }
  const { receiverName, reason } = (job.input.body ?? {}) as Record<string, unknown>;
  return [receiverName, typeof reason === 'string' ? translateKnown(reason) : undefined];
}

/** What tells a job from others with the same label. */
export function aboutJob(job: StoredJob): string {
  return factsOf(job).filter(Boolean).join(' · ');
}
