import { z } from 'zod';
import { defineCall } from '../api/call';
import { idField } from '../api/fields';

/** In pixels. It prints at most 30 mm wide. */
export const LOGO_SIDE = 240;
const MAX_LOGO_CHARACTERS = 200_000;

const logoSchema = z.object({
  /** A data URI. Null where there is no logo. */
  image: z.string().nullable(),
});
export type Logo = z.infer<typeof logoSchema>;

const imageField = z
  .string()
  .max(MAX_LOGO_CHARACTERS, 'Use a simpler or smaller picture')
  .regex(
    /^data:image\/(?:png;base64,iVBORw0KGgo|jpeg;base64,\/9j\/)[A-Za-z0-9+/]+={0,2}$/,
    'Give a PNG or a JPEG, as a base64 data URI'
  );

export const logoCalls = {
  read: defineCall({
    method: 'GET',
    path: '/company/logo',
    summary: 'Read the logo, or with `id` the one that a lorry receipt was issued with',
    access: 'staff',
    staleOn: ['company'],
    query: z.object({ id: idField().optional() }),
    answer: logoSchema,
  }),
  save: defineCall({
    method: 'PUT',
    path: '/company/logo',
    summary: 'Set the logo of new lorry receipts, or with null remove it',
    access: 'admin',
    body: z.object({ image: imageField.nullable() }),
    answer: logoSchema,
  }),
};
