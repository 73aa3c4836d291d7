import multipart from '@fastify/multipart';
import { invalidField, Refusal } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import { faultText } from '@lorrybook/domain/language/translate';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { Router } from './router';
import { countTransfer, STALLED_MS } from './transfers';
import { UploadedFile } from './uploaded-file';

export const fileField = (what: string): z.ZodType<UploadedFile> =>
  z
    .custom<UploadedFile>(
      (value) => value instanceof UploadedFile,
      `Add ${what}, as a file`
    )
    .meta({ type: 'string', format: 'binary' });

interface Uploads {
  /** The names of the file fields. A fault in the form as a whole is put on the first. */
  files: [string, ...string[]];
  maxBytes: number;
}

/** An empty part is no part. */
async function readParts(
  request: FastifyRequest,
  reply: FastifyReply,
  { files: [first], maxBytes }: Uploads
): Promise<object> {
  if (!request.isMultipart())
    throw invalidField(first, 'Send this as multipart/form-data, with its files');
  const parts: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      const value =
        part.type === 'file'
          ? await UploadedFile.receive(part.file, reply)
          : String(part.value);
      if (value.length > 0) parts.push([part.fieldname, value]);
    }
  } catch (error) {
    const { code, statusCode, syscall } = error as NodeJS.ErrnoException & {
      statusCode?: number;
    };
    if (code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal(
        413,
        'too_large',
        faultText('A file can be at most {size} MB.', { size: maxBytes / 1024 / 1024 })
      );
    }
    if (statusCode || syscall) throw error;
    throw invalidField(first, 'The multipart form is cut short or malformed');
  }
  return Object.fromEntries(parts);
}

/** Gives the options of a member's route whose body is a form with files, for its schema to check. */
export async function acceptUploads(
  { app }: Router,
  uploads: Uploads
): Promise<RouteShorthandOptions> {
  const limits = {
    fileSize: uploads.maxBytes,
    files: uploads.files.length,
    fields: 20,
    fieldSize: 8192,
  };
  await app.register(multipart, { limits });
  return {
    schema: { consumes: ['multipart/form-data'] },
    async preValidation(request, reply) {
      const member = request.caller?.member as Member;
      countTransfer(reply, 'uploadsOfMember', member.id);
      countTransfer(reply, 'uploadsOfCompany', member.companyId);
      request.socket.setTimeout(STALLED_MS);
      request.body = await readParts(request, reply, uploads);
      // From here the caller waits for us.
      request.socket.setTimeout(0);
    },
  };
}
