import { create } from 'zustand';

export const useToast = create<{ message?: string }>(() => ({}));

export const showToast = (message?: string) => useToast.setState({ message });

export const reportStorageError = () =>
  showToast('Couldn’t read or save your data on this device. You can keep playing.');
