/** The one short message that can be up at a time. */
import { union } from 'es-toolkit/array/union';
import { create } from 'zustand';

export const useToast = create<{ message?: string; failedKeys: string[] }>(() => ({ failedKeys: [] }));

export const showToast = (message?: string) => useToast.setState({ message, failedKeys: [] });

/** Names the data by its storage key, together with any that the toast names already. */
export const reportStorageError = (key: string) =>
  useToast.setState((before) => {
    const failedKeys = union(before.failedKeys, [key]);
    const names = failedKeys.join(', ').replace(/, (\w+)$/, ' and $1');
    return { failedKeys, message: `Couldn’t read or save your ${names}. You can keep playing.` };
  });
