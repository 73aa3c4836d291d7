import { z } from 'zod';
import { defineCall } from '../api/call';
import { idField, idParams, paiseField } from '../api/fields';
import { pageOf, searchQuery } from '../api/paging';
import { consignmentSchema } from '../bookings/record';
import { COLLECTION_METHODS, fromText, podFields } from '../pods/calls';

export const MAX_COUNTER_LRS = 200;

const waitingSchema = consignmentSchema
  .pick({
    id: true,
    number: true,
    consignorName: true,
    packageCount: true,
    weightKg: true,
  })
  .extend({
    since: z.string(),
    /** Of `packageCount`, those that an unloading counted short or damaged. */
    shortCount: z.int(),
    damagedCount: z.int(),
    informedAt: z.string().nullable(),
    /** What the consignee has to pay, with GST, in whole rupees. */
    collectPaise: z.int(),
    /** The storage charge that is suggested today, before GST. */
    storagePaise: z.int(),
    /** `collectPaise` if that is charged. It is owed by whoever pays the freight. */
    collectWithStoragePaise: z.int(),
  });
export type WaitingGoods = z.infer<typeof waitingSchema>;

const calleeSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  goods: z.array(waitingSchema),
});
/** A consignee, with all that waits for them at one branch. */
export type Callee = z.infer<typeof calleeSchema>;

const callListQuery = searchQuery.extend({ consigneeId: idField().optional() });
export type CallListQuery = z.output<typeof callListQuery>;

const lrsField = z
  .array(idField())
  .min(1, 'Choose a consignment')
  .max(MAX_COUNTER_LRS, `Choose at most ${MAX_COUNTER_LRS} consignments`)
  .overwrite((ids) => [...new Set(ids)]);

const informingSchema = z.object({ consignmentIds: lrsField, informed: z.boolean() });
export type Informing = z.output<typeof informingSchema>;

export const counterDeliverySchema = podFields
  .omit({ shortCount: true, damagedCount: true })
  .extend({
    id: idField(),
    /** Separated by commas, and all for one consignee. */
    consignmentIds: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(lrsField),
    collectedPaise: fromText(podFields.shape.collectedPaise),
    /** The sum of the storage charges that the call list suggests for them, or 0 to waive it. */
    storagePaise: fromText(paiseField.default(0)),
  });
export type CounterDelivery = z.output<typeof counterDeliverySchema>;

const moneyReceiptSchema = z.object({
  id: z.string(),
  number: z.string(),
  at: z.string(),
  issuer: z.object({
    name: z.string(),
    address: z.string(),
    gstin: z.string(),
    phone: z.string().nullable(),
  }),
  branchName: z.string(),
  consigneeName: z.string(),
  receiverName: z.string(),
  byName: z.string(),
  method: z.enum(COLLECTION_METHODS),
  amountPaise: z.int(),
  lines: z.array(
    z.object({
      number: z.string(),
      packageCount: z.int(),
      storagePaise: z.int(),
      duePaise: z.int(),
      paidPaise: z.int(),
    })
  ),
});
export type MoneyReceipt = z.infer<typeof moneyReceiptSchema>;

export const counterCalls = {
  callList: defineCall({
    method: 'GET',
    path: '/godowns/:id/call-list',
    summary:
      'The consignees whose goods wait for delivery at a branch, the oldest booking first',
    access: 'staff',
    staleOn: ['consignment', 'invoice', 'party', 'company'],
    params: idParams,
    query: callListQuery,
    answer: pageOf(calleeSchema),
  }),
  inform: defineCall({
    method: 'PUT',
    path: '/godowns/:id/informed',
    summary: 'Mark that a consignee was told of these goods, or take the mark off',
    access: 'staff',
    params: idParams,
    body: informingSchema,
    answer: informingSchema,
  }),
  deliver: defineCall({
    method: 'POST',
    path: '/godowns/:id/deliveries',
    summary:
      'Hand goods to one consignee at the counter, with the file `signature` or a `photo` of the signed paper',
    access: 'staff',
    params: idParams,
    body: counterDeliverySchema,
    /** There is a receipt only if money was taken. */
    answer: z.object({ id: z.string(), receipt: moneyReceiptSchema.nullable() }),
    status: 201,
  }),
  receipt: defineCall({
    method: 'GET',
    path: '/money-receipts/:id',
    summary: 'A counter delivery’s money receipt, as it was issued',
    access: 'staff',
    staleOn: [],
    params: idParams,
    answer: moneyReceiptSchema,
  }),
};
