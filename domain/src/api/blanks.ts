import { mapValues } from 'es-toolkit';
import { z } from 'zod';

function blankOf(schema: z.core.SomeType): unknown {
  const blank = [undefined, null, [], 0, '', false].filter(
    (value) => z.safeParse(schema as z.ZodType, value).success
  );
  if (blank.length > 0) return blank[0];
  return schema instanceof z.ZodEnum ? schema.options[0] : undefined;
}

/** An answer that an earlier release saved, with an empty value in each field that it lacks. */
export function withBlanks<Schema extends z.core.SomeType>(
  schema: Schema,
  saved: unknown
): z.output<Schema> {
  const fill = (): unknown => {
    if (saved === undefined) return blankOf(schema);
    if (saved === null) return null;
    if (schema instanceof z.ZodNullable) return withBlanks(schema.unwrap(), saved);
    if (schema instanceof z.ZodArray)
      return (saved as unknown[]).map((item) => withBlanks(schema.element, item));
    if (!(schema instanceof z.ZodObject)) return saved;
    const fields = saved as Record<string, unknown>;
    return mapValues(schema.shape, (field, name) => withBlanks(field, fields[name]));
  };
  return fill() as z.output<Schema>;
}
