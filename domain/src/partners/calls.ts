import { z } from 'zod';
import { defineCall } from '../api/call';
import { type Edit, editOf } from '../api/edits';
import { idField, idParams, instantField, requiredText, textField } from '../api/fields';
import { pageOf, pageQuery, searchQuery } from '../api/paging';
import { statusChangeSchema } from '../bookings/calls';
import { consignmentDetailSchema } from '../bookings/record';
import { EVENT_OUTCOMES, PARTNER_MODES, PARTNER_TYPES } from './kinds';

const partnerSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  type: z.enum(PARTNER_TYPES),
  mode: z.enum(PARTNER_MODES),
});
export type Partner = z.infer<typeof partnerSchema>;

const savedPartnerSchema = partnerSchema.extend({
  /** Given by the call that made it, and never again. */
  secret: z.string().nullable(),
});
export type SavedPartner = z.infer<typeof savedPartnerSchema>;

const partnerFields = z.object({
  name: requiredText('a name', 120),
  type: z.enum(PARTNER_TYPES),
  mode: z.enum(PARTNER_MODES),
});

export const newPartnerSchema = partnerFields.extend({
  id: idField(),
  type: partnerFields.shape.type.default('other'),
});
export type NewPartner = z.output<typeof newPartnerSchema>;
export type PartnerEdit = Edit<z.output<typeof partnerFields>>;

const docketField = statusChangeSchema.shape.partnerDocket.unwrap();
export const docketSchema = z.object({
  /** Given where the goods were entered under the wrong partner. */
  partnerId: statusChangeSchema.shape.partnerId,
  partnerDocket: docketField,
});
export type DocketCorrection = z.output<typeof docketSchema>;

/** The status change that hands goods over, with the two fields that it cannot do without. */
export const handOverSchema = statusChangeSchema.extend({
  partnerId: statusChangeSchema.shape.partnerId.unwrap(),
  partnerDocket: docketField,
});

const partnerEventSchema = z.object({
  eventId: requiredText('an id for the event', 120),
  docket: docketField,
  /** `delivered`, or the partner's own word for any other step. */
  status: requiredText('the status', 60),
  at: instantField,
  city: textField(80).nullish(),
  note: textField(300).nullish(),
});
export type PartnerEvent = z.output<typeof partnerEventSchema>;

const unmatchedEventSchema = z.object({
  partnerId: z.string(),
  partnerName: z.string(),
  eventId: z.string(),
  docket: z.string(),
  status: z.string(),
  receivedAt: z.string(),
});
export type UnmatchedEvent = z.infer<typeof unmatchedEventSchema>;

export const manualUpdateSchema = z.object({
  id: idField(),
  note: requiredText('what the partner said', 300),
  city: textField(80).nullish(),
  at: instantField.optional(),
});
export type ManualUpdate = z.output<typeof manualUpdateSchema>;

export const partnerCalls = {
  list: defineCall({
    method: 'GET',
    path: '/partners',
    summary: 'List partners by name',
    access: 'staff',
    staleOn: ['partner', 'consignment'],
    query: searchQuery,
    answer: pageOf(partnerSchema),
  }),
  create: defineCall({
    method: 'POST',
    path: '/partners',
    summary: 'Add a partner. In API mode the answer holds its secret, this once',
    access: 'admin',
    body: newPartnerSchema,
    answer: savedPartnerSchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/partners/:id',
    summary: 'Change a partner. A switch to API makes a secret; one to manual ends it',
    access: 'admin',
    params: idParams,
    body: editOf(partnerFields),
    answer: savedPartnerSchema,
  }),
  replaceSecret: defineCall({
    method: 'POST',
    path: '/partners/:id/secret',
    summary: "Replace a partner's secret. The old one stops working at once",
    access: 'admin',
    params: idParams,
    answer: savedPartnerSchema,
  }),
  sendEvent: defineCall({
    method: 'POST',
    path: '/partners/:id/events',
    summary:
      "A partner's webhook, with its secret as the token. An unknown docket gets 202",
    access: 'public',
    params: idParams,
    body: partnerEventSchema,
    answer: z.object({ outcome: z.enum(EVENT_OUTCOMES) }),
  }),
  unmatchedEvents: defineCall({
    method: 'GET',
    path: '/partners/unmatched-events',
    summary: 'List the events whose docket was unknown, newest first',
    access: 'admin',
    staleOn: ['partner', 'consignment'],
    query: pageQuery,
    answer: pageOf(unmatchedEventSchema),
  }),
  dismissDocket: defineCall({
    method: 'POST',
    path: '/partners/:id/dismissals',
    summary: 'Take an unknown docket’s events off that list',
    access: 'admin',
    params: idParams,
    body: z.object({ docket: docketField }),
    answer: z.object({ dismissedCount: z.int() }),
  }),
  addUpdate: defineCall({
    method: 'POST',
    path: '/consignments/:id/partner-updates',
    summary: 'Record what a partner said about goods that it holds',
    access: 'staff',
    params: idParams,
    body: manualUpdateSchema,
    answer: consignmentDetailSchema,
    status: 201,
  }),
  correctDocket: defineCall({
    method: 'PUT',
    path: '/consignments/:id/docket',
    summary: 'Correct the docket number, or the partner, of goods that a partner holds',
    access: 'staff',
    params: idParams,
    body: docketSchema,
    answer: consignmentDetailSchema,
  }),
};
