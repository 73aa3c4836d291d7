import { counterDeliverySchema } from '@lorrybook/domain/counter/calls';
import { newPodSchema } from '@lorrybook/domain/pods/calls';
import type { z } from 'zod';
import { fileField } from '../http/multipart';

export const podUploadSchema = newPodSchema.extend({
  photo: fileField('a photo'),
  signature: fileField('the signature').optional(),
});
export type PodUpload = z.output<typeof podUploadSchema>;

export const counterUploadSchema = counterDeliverySchema
  .extend({
    photo: fileField('a photo of the signed paper').optional(),
    signature: fileField('the signature').optional(),
  })
  .refine(({ photo, signature }) => photo || signature, {
    path: ['signature'],
    message: 'Add the receiver’s signature, or a photo of the signed paper',
  });
export type CounterUpload = z.output<typeof counterUploadSchema>;
