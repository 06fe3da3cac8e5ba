import * as z from 'zod';

export const maxPageSize = 200;

export const pageQueryFields = {
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(maxPageSize).default(50),
};

/** For a list that is short enough to come whole, unless the caller asks for less. */
export const shortListQuerySchema = z.object({
  ...pageQueryFields,
  limit: pageQueryFields.limit.unwrap().default(maxPageSize),
});

export type PageQuery = { cursor?: string; limit: number };
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const nothingSchema = z.object({});

export const commaSeparated = z.string().transform(text => text.split(','));
