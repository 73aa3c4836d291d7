import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { textField } from '../api/fields';

interface Detail {
  label: string;
  placeholder: string;
  maxLength: number;
  multiline: boolean;
  /** Book again copies it. */
  repeats: boolean;
}

/**
 * A booking's optional texts. A line here and a column of its name put one in the API, the
 * form, the offline queue, Booking Detail and the lorry receipt.
 */
const DETAILS = {
  partyInvoiceNo: {
    label: 'Party’s invoice',
    placeholder: 'Its number',
    maxLength: 60,
    multiline: false,
    repeats: false,
  },
  privateMark: {
    label: 'Private mark',
    placeholder: 'As on the packages',
    maxLength: 60,
    multiline: false,
    repeats: false,
  },
  packing: {
    label: 'Packing',
    placeholder: 'Bales, cartons, drums',
    maxLength: 60,
    multiline: false,
    repeats: true,
  },
  remark: {
    label: 'Remark',
    placeholder: 'Prints on the lorry receipt',
    maxLength: 400,
    multiline: true,
    repeats: false,
  },
} satisfies Record<string, Detail>;

type DetailName = keyof typeof DETAILS;
type NamedDetail = Detail & { name: DetailName };

export const BOOKING_DETAILS = Object.entries(DETAILS).map(
  ([name, detail]) => ({ name, ...detail }) as NamedDetail
);

export const detailFields = {
  ...mapValues(DETAILS, ({ maxLength }) => textField(maxLength).optional()),
  remark: textField(DETAILS.remark.maxLength).default(''),
};
export const NO_DETAILS = mapValues(DETAILS, () => '');
export const storedDetails = mapValues(DETAILS, () => z.string());

export function filledDetails(
  booking: Record<DetailName, string>
): (NamedDetail & { text: string })[] {
  return BOOKING_DETAILS.flatMap((detail) => {
    const text = booking[detail.name];
    return text ? { ...detail, text } : [];
  });
}
