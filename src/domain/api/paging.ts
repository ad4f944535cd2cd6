import * as z from 'zod';
import {MAX_PAGE_SIZE, PAGE_SIZE} from './limits';

export const pageQuerySchema = z.object({
  /** The `next` of the page before. */
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = Partial<z.infer<typeof pageQuerySchema>>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: string | null;
}

/** `await allPages(api.clients)` */
export async function allPages<Item>(
  read: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({cursor, limit: MAX_PAGE_SIZE});
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}
