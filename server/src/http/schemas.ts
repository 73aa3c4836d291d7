import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Compiling every call's schemas at once would slow the start. */
function onFirstUse<Result>(
  schema: unknown,
  build: (compiled: z.ZodType) => (data: unknown) => Result
): (data: unknown) => Result {
  let run: ((data: unknown) => Result) | undefined;
  return (data) => {
    run ??= build(z.compile(schema as z.ZodType));
    return run(data);
  };
}

/** Checks each request by its call's schemas, and lets an answer hold only what they name. */
export function applySchemas(app: FastifyInstance): void {
  app.setValidatorCompiler((route) =>
    onFirstUse(route.schema, (schema) => validatorCompiler({ ...route, schema }))
  );
  app.setSerializerCompiler((route) =>
    onFirstUse(route.schema, (schema) => (answer) => JSON.stringify(schema.parse(answer)))
  );
}
