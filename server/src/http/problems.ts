import { STATUS_CODES } from 'node:http';
import { type Problem, Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { databaseRefusal } from '../db/faults';

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const errors = error.validation.map(({ instancePath, message = 'Not valid' }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    const detail = errors
      .slice(0, 3)
      .map(({ path, message }) => `${path || 'body'}: ${message}`);
    return new Refusal(400, 'invalid_input', detail.join('; '), {
      errors: errors.slice(0, 100),
    });
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new Refusal(
      413,
      'too_large',
      faultText('This is larger than the server accepts.')
    );
  }
  if (statusCode < 500) {
    return new Refusal(statusCode, 'bad_request', message, {
      errors: [{ path: '', message }],
    });
  }
  return (
    databaseRefusal(error) ??
    new Refusal(
      500,
      'server_error',
      faultText('Something went wrong on the server. Try again.')
    )
  );
}

export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { status, code, message, extras } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error }, code);
  const problem: Problem = {
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    ...extras,
  };
  return reply
    .status(status)
    .removeHeader('content-disposition')
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
