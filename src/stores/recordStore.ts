/** A stored list: each edit shows at once, and is then saved. */
import { create } from 'zustand';

import { append, newIdentity, type ListEdit } from '@/repositories/records';
import { openShelf, type ShelfFormat } from '@/repositories/shelf';

import { reportStorageTrouble } from './toastStore';

export function createRecordStore<Item extends { id: string; createdAt: string }>(
  format: ShelfFormat<unknown[], Item[]>,
) {
  const useItems = create<{ items: Item[] }>(() => ({ items: [] }));
  const shelf = openShelf(format, {
    onRead: (items) => useItems.setState({ items }),
    onTrouble: reportStorageTrouble,
  });

  return {
    useItems,
    sync: shelf.sync,
    /** Resolves to whether it was saved. */
    edit(edit: ListEdit): Promise<boolean> {
      useItems.setState(({ items }) => ({ items: edit(items) }));
      return shelf.save(edit);
    },
    add(fields: Omit<Item, 'id' | 'createdAt'>): Item {
      const item = { ...newIdentity(), ...fields } as Item;
      useItems.setState(({ items }) => ({ items: [...items, item] }));
      void shelf.save(append(item));
      return item;
    },
  };
}
