import { z } from 'zod';
import { textField } from './fields';

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(1000).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: textField(100).optional() });
export type SearchQuery = z.output<typeof searchQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
