import { newPodSchema } from '@lorrybook/domain/pods/calls';
import type { z } from 'zod';
import { fileField } from '../http/multipart';

export const podUploadSchema = newPodSchema.extend({
  photo: fileField('a photo'),
  signature: fileField('the signature').optional(),
});
export type PodUpload = z.output<typeof podUploadSchema>;
