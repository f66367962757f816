/** A stored list: each edit shows at once, and is then saved. */
import { create } from 'zustand';

import { append, newIdentity, type ListEdit, type RecordsFormat } from '@/repositories/records';
import { openStoredJson, type ReadStatus } from '@/repositories/storedJson';

import { reportStorageError, showToast } from './toastStore';

export type { ReadStatus };

export function createRecordStore<Item extends { id: string; createdAt: string }>(
  format: RecordsFormat<Item>,
) {
  /** Unless `status` is 'read', there may be more stored than `items` holds. */
  const useItems = create<{ items: Item[]; status: ReadStatus }>(() => ({ items: [], status: 'unread' }));
  const storage = openStoredJson(format, {
    onRead: (items) => useItems.setState({ items }),
    onStatus: (status) => useItems.setState({ status }),
    onError: reportStorageError,
  });

  /** Whether one more fits. If not, the user is told. */
  function checkRoom(): boolean {
    const over = useItems.getState().items.length - format.limit;
    if (over < 0) return true;
    const [limit, count] = [format.limit, over + 1].map((number) => number.toLocaleString('en'));
    showToast(`You can keep up to ${limit} ${format.key}. Delete ${count} to save another.`);
    return false;
  }

  return {
    useItems,
    sync: storage.sync,
    checkRoom,
    edit(edit: ListEdit, onSaved?: () => void): Promise<void> {
      useItems.setState(({ items }) => ({ items: edit(items) }));
      return storage.save(edit, onSaved);
    },
    /** Undefined if there is no room. */
    add(fields: Omit<Item, 'id' | 'createdAt'>): Item | undefined {
      if (!checkRoom()) return undefined;
      const item = { ...newIdentity(), ...fields } as Item;
      useItems.setState(({ items }) => ({ items: [...items, item] }));
      void storage.save(append(item));
      return item;
    },
  };
}
