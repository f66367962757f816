/** A stored list of records. Edits pass over the records that they cannot read. */
import * as z from 'zod/mini';

import type { Edit, StoredFormat } from './storedJson';

export const recordsFormat = <Item>(
  key: string,
  item: z.ZodMiniType<Item>,
): StoredFormat<unknown[], Item[]> => ({
  key,
  empty: [],
  isRaw: Array.isArray,
  decode: (stored) => stored.flatMap((record) => item.safeParse(record).data ?? []),
});

export const createdAtField = z.catch(z.string(), new Date(0).toISOString());

export const storedName = z.catch(z.string().check(z.minLength(1)), 'Untitled');

const has = (record: unknown, field: string, value: string) =>
  (record as Record<string, unknown> | null)?.[field] === value;

/** These edits suit the list in memory as well as the stored one. */
export type ListEdit = <Item>(list: Item[]) => Item[];

export const changeWhere =
  (field: string, value: string, change: object): ListEdit =>
  (list) =>
    list.map((record) => (has(record, field, value) ? { ...record, ...change } : record));

export const removeById =
  (id: string): ListEdit =>
  (list) =>
    list.filter((record) => !has(record, 'id', id));

/** Safe to apply twice, as it is when a write reports failure after all. */
export const append =
  (record: { id: string }): Edit<unknown[]> =>
  (list) => [...removeById(record.id)(list), record];

export const newIdentity = () => ({
  id: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`,
  createdAt: new Date().toISOString(),
});
