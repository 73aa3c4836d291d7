import type { z } from 'zod';
import { defineCall } from '../api/call';
import { editOf } from '../api/edits';
import { idField, phoneField, textField } from '../api/fields';
import { newBranchSchema } from './branches';
import { companySchema, companySettingsSchema } from './settings';

export const newCompanySchema = companySettingsSchema
  .pick({ name: true, gstin: true, address: true })
  .extend({
    id: idField(),
    phone: phoneField.nullish(),
    branch: newBranchSchema,
    /** The first part of their e-mail address, if left out. */
    adminName: textField(80).optional(),
  });
export type NewCompany = z.output<typeof newCompanySchema>;

export const companyCalls = {
  create: defineCall({
    method: 'POST',
    path: '/companies',
    summary: 'Set up a company, with the caller as its admin',
    access: 'user',
    body: newCompanySchema,
    answer: companySchema,
    status: 201,
  }),
  update: defineCall({
    method: 'PATCH',
    path: '/company',
    summary: "Change any of the company's settings",
    access: 'admin',
    body: editOf(companySettingsSchema),
    answer: companySchema,
  }),
};
