import { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams } from '../api/fields';
import { podSchema } from '../pods/calls';

/** About 10 MB of photos, which a phone can lay out and an e-mail can carry. */
export const PODS_IN_A_FILE = 50;
export const PODS_IN_A_CALL = 10;

/** What a customer may see of a proof. It holds no money. */
const enclosureSchema = podSchema
  .pick({
    id: true,
    consignmentId: true,
    receiverName: true,
    remark: true,
    shortCount: true,
    damagedCount: true,
    city: true,
    at: true,
  })
  .extend({
    /** The pictures' addresses. */
    photo: z.string().nullable(),
    signature: z.string().nullable(),
  });
export type Enclosure = z.infer<typeof enclosureSchema>;

const coverageSchema = z.object({
  podCount: z.int(),
  /** The invoice's consignments that have no proof. */
  missing: z.array(
    z.object({ id: z.string(), number: z.string(), isDelivered: z.boolean() })
  ),
});
export type PodCoverage = z.infer<typeof coverageSchema>;

export const enclosureCalls = {
  coverage: defineCall({
    method: 'GET',
    path: '/invoices/:id/pods',
    summary: "Count an invoice's proofs of delivery, and list the consignments with none",
    access: 'staff',
    staleOn: ['invoice:id', 'consignment'],
    params: idParams,
    answer: coverageSchema,
  }),
  pictures: defineCall({
    method: 'GET',
    path: '/invoices/:id/pods/pictures',
    summary:
      "Read ten of an invoice's proofs of delivery, with their pictures as data URLs",
    access: 'staff',
    staleOn: [],
    params: idParams,
    query: z.object({
      skip: z.coerce.number<number>().int().min(0).max(10_000).default(0),
    }),
    answer: z.object({ items: z.array(enclosureSchema) }),
  }),
};
