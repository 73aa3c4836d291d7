import { z } from 'zod';
import { defineCall } from '../api/call';
import {
  idField,
  idParams,
  instantField,
  paiseField,
  phoneField,
  requiredText,
  textField,
} from '../api/fields';
import { faultText } from '../language/translate';

export const MAX_POD_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_POD_PIXELS = 50_000_000;
/** A photo's longer side, as it is sent and kept. A signed paper can still be read at this. */
export const POD_PHOTO_SIDE = 1280;

export const COLLECTION_METHODS = ['cash', 'upi'] as const;

const packagesField = z
  .int(faultText('Enter a whole number'))
  .min(0, faultText('Enter 0 or more'))
  .max(1_000_000, faultText('Enter at most 10,00,000'));

/** What the person delivering fills in. */
export const podFields = z.object({
  receiverName: requiredText('the receiver’s name', 80),
  receiverPhone: phoneField.nullish(),
  remark: textField(400).default(''),
  shortCount: packagesField.default(0),
  damagedCount: packagesField.default(0),
  /** Money taken from the receiver. It becomes a receipt on the consignment. */
  collectedPaise: paiseField.default(0),
  collectedBy: z.enum(COLLECTION_METHODS).default('cash'),
});

// Every field of a multipart body arrives as text.
export const fromText = <T extends z.ZodType<number | undefined, number | undefined>>(
  field: T
) =>
  z.coerce.number<number | undefined>(faultText('Enter a number')).optional().pipe(field);

export const newPodSchema = podFields.extend({
  id: idField(),
  at: instantField.optional(),
  /** As in `timingFields`. */
  queued: z.stringbool().optional(),
  shortCount: fromText(podFields.shape.shortCount),
  damagedCount: fromText(podFields.shape.damagedCount),
  collectedPaise: fromText(podFields.shape.collectedPaise),
  /** Where the phone was. Left out, the trip's position at the time is used. */
  lat: fromText(z.number().min(-90).max(90).optional()),
  lng: fromText(z.number().min(-180).max(180).optional()),
});
export type NewPod = z.output<typeof newPodSchema>;

export const podSchema = z.object({
  id: z.string(),
  consignmentId: z.string(),
  receiverName: z.string(),
  receiverPhone: z.string().nullable(),
  remark: z.string(),
  shortCount: z.int(),
  damagedCount: z.int(),
  collectedPaise: z.int(),
  /** Null where it was signed for at a counter. */
  photoPath: z.string().nullable(),
  /** Null where the photo is of a signed paper. */
  signaturePath: z.string().nullable(),
  pdfPath: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  byName: z.string(),
  at: z.string(),
  /** The money receipt of the counter delivery that it is part of. */
  receiptId: z.string().nullish(),
  /** Staff have not accepted it, so it has delivered nothing. */
  held: z.boolean().optional(),
});
export type Pod = z.infer<typeof podSchema>;

export const POD_PARTS = ['pdf', 'photo', 'signature'] as const;
export type PodPart = (typeof POD_PARTS)[number];

export const podCalls = {
  create: defineCall({
    method: 'POST',
    path: '/consignments/:id/pod',
    summary:
      'Deliver, with the files `photo` and `signature`. For a hired truck or a partner, staff can send a photo of the signed paper alone',
    access: 'member',
    params: idParams,
    body: newPodSchema,
    answer: podSchema,
    status: 201,
  }),
  pdf: defineCall({
    method: 'GET',
    path: '/consignments/:id/pod.pdf',
    summary: 'Download the proof of delivery. Where there are several, this is the first',
    access: 'member',
    params: idParams,
  }),
  list: defineCall({
    method: 'GET',
    path: '/consignments/:id/pods',
    summary: 'List a consignment’s proofs of delivery, in the order received',
    access: 'member',
    staleOn: ['consignment:id', 'trip'],
    params: idParams,
    answer: z.object({ items: z.array(podSchema) }),
  }),
  file: defineCall({
    method: 'GET',
    path: '/pods/:id/:part',
    summary: 'Download one proof’s PDF, photo (JPEG) or signature (PNG)',
    access: 'member',
    params: idParams.extend({ part: z.enum(POD_PARTS) }),
  }),
};
