/** A stored list of records. Edits pass over the records that they cannot read. */
import { toMerged } from 'es-toolkit/object/toMerged';
import * as z from 'zod/mini';

import { isBlank, unusedName } from '@/lib/forms/name';

import type { Edit, StoredFormat } from './storedJson';

export interface RecordsFormat<Item> extends StoredFormat<unknown[], Item[]> {
  /** No more can be added, since Android cannot read back a value much over 2 MB. More than this still open. */
  limit: number;
}

export const recordsFormat = <Item>(
  key: string,
  limit: number,
  item: z.ZodMiniType<Item>,
): RecordsFormat<Item> => ({
  key,
  limit,
  empty: [],
  isRaw: Array.isArray,
  decode: (stored) => stored.flatMap((record) => item.safeParse(record).data ?? []),
});

export const createdAtField = z.catch(z.string(), new Date(0).toISOString());

export const storedName = z.catch(z.string().check(z.refine((name) => !isBlank(name))), 'Untitled');

const has = (record: unknown, field: string, value: string) =>
  (record as Record<string, unknown> | null)?.[field] === value;

/** These edits suit the list in memory as well as the stored one. */
export type ListEdit = <Item>(list: Item[]) => Item[];

/** Merges at every depth, so that unknown fields survive inside a tuning's strings too. */
export const changeWhere =
  (field: string, value: string, change: object): ListEdit =>
  (list) =>
    list.map((record) =>
      has(record, field, value) ? toMerged(record as typeof record & object, change) : record,
    );

/** The name gets a number if another record has it. */
export const renameUniquely =
  (id: string, name: string): ListEdit =>
  (list) => {
    const taken = removeById(id)(list).map((record) => String((record as { name?: unknown } | null)?.name));
    return changeWhere('id', id, { name: unusedName(name, taken) })(list);
  };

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
