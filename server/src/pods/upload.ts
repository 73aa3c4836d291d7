import { invalidField, Refusal } from '@lorrybook/domain/api/problem';
import { MAX_POD_FILE_BYTES, newPodSchema } from '@lorrybook/domain/pods/calls';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const fileField = (what: string): z.ZodType<Buffer> =>
  z
    .custom<Buffer>(Buffer.isBuffer, `Add ${what}, as a file`)
    .meta({ type: 'string', format: 'binary' });

export const podUploadSchema = newPodSchema.extend({
  photo: fileField('a photo'),
  signature: fileField('the signature').optional(),
});
export type PodUpload = z.output<typeof podUploadSchema>;

export const UPLOAD_LIMITS = {
  fileSize: MAX_POD_FILE_BYTES,
  files: 2,
  fields: 20,
  fieldSize: 4096,
};

/** Reads the form into the request's body, for its schema to check. An empty part is no part. */
export async function readForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) {
    throw invalidField('photo', 'Send the proof as multipart/form-data, with its files');
  }
  const parts: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : String(part.value);
      if (value.length > 0) parts.push([part.fieldname, value]);
    }
  } catch (error) {
    const { code, statusCode } = error as { code?: string; statusCode?: number };
    if (code === 'FST_REQ_FILE_TOO_LARGE') {
      const megabytes = MAX_POD_FILE_BYTES / 1024 / 1024;
      throw new Refusal(413, 'too_large', `A picture can be at most ${megabytes} MB.`);
    }
    if (statusCode) throw error;
    throw invalidField('photo', 'The multipart form is cut short or malformed');
  }
  request.body = Object.fromEntries(parts);
}
