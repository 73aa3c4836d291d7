import { describeChanges, type Wording } from '@lorrybook/domain/api/edit-words';
import { mergeEdits, type Versions } from '@lorrybook/domain/api/edits';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import type { CustomField } from '@lorrybook/domain/company/custom-fields';
import { shownCustomValues } from '@lorrybook/domain/company/custom-values';
import { formatRupees } from '@lorrybook/domain/money';
import { formatKg } from '@lorrybook/domain/words';
import type { BookingValues } from './form-values';

function describeLine(line: BookingValues['packages'][number]): string {
  const { count, weightKg, totalWeightKg, description, declaredValuePaise: value } = line;
  const weight = totalWeightKg
    ? `${count} of ${formatKg(totalWeightKg)} in all`
    : `${count} × ${formatKg(weightKg ?? 0)}`;
  const worth = value && `worth ${formatRupees(value, { short: true })}`;
  return [weight, description, worth].filter(Boolean).join(' ');
}

/** A field that is not here is merged and named all the same. */
const wordingOf = (customFields: readonly CustomField[]): Wording<BookingValues> => ({
  type: ({ type }) => TYPE_LABELS[type],
  freightTerms: ({ freightTerms }) => FREIGHT_TERMS_LABELS[freightTerms],
  consignorId: ({ named }) => named.consignor?.name,
  consigneeId: ({ named }) => named.consignee?.name,
  payerId: ({ named }) => named.payer?.name,
  destBranchId: ({ named }) => named.destBranchName,
  packages: ({ packages }) => packages.map(describeLine),
  custom: ({ custom }) =>
    shownCustomValues(customFields, custom).map(({ label, text }) => `${label} ${text}`),
});

/** Takes another person's changes into the form, and names them a line each. */
export function mergeBookings(
  versions: Versions<BookingValues>,
  customFields: readonly CustomField[]
): { values: BookingValues; changes: string[] } {
  const { values, clashes } = mergeEdits(versions);
  const names = Object.keys(values).filter((name) => name !== 'named');
  const changes = describeChanges(versions, { names, clashes }, wordingOf(customFields));
  return { values, changes };
}
