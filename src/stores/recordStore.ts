/** A stored list: each edit shows at once, and is then saved. */
import { create } from 'zustand';

import { append, newIdentity, type ListEdit } from '@/repositories/records';
import { openStoredJson, type StoredFormat } from '@/repositories/storedJson';

import { reportStorageError } from './toastStore';

export function createRecordStore<Item extends { id: string; createdAt: string }>(
  format: StoredFormat<unknown[], Item[]>,
) {
  const useItems = create<{ items: Item[] }>(() => ({ items: [] }));
  const storage = openStoredJson(format, {
    onRead: (items) => useItems.setState({ items }),
    onError: reportStorageError,
  });

  return {
    useItems,
    sync: storage.sync,
    /** Resolves to whether it was saved. */
    edit(edit: ListEdit): Promise<boolean> {
      useItems.setState(({ items }) => ({ items: edit(items) }));
      return storage.save(edit);
    },
    add(fields: Omit<Item, 'id' | 'createdAt'>): Item {
      const item = { ...newIdentity(), ...fields } as Item;
      useItems.setState(({ items }) => ({ items: [...items, item] }));
      void storage.save(append(item));
      return item;
    },
  };
}
