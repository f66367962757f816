import { useEffect } from 'react';

import type { createRecordStore } from '@/stores/recordStore';

/** A stored list and whether it has been read. If reading it failed, this tries again. */
export function useRecords<Item extends { id: string; createdAt: string }>({
  useItems,
  sync,
}: ReturnType<typeof createRecordStore<Item>>) {
  useEffect(() => void sync(), [sync]);
  return useItems();
}
