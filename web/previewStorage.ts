import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../src/types/system';
import { switches } from './switches';

/** The browser's storage, with the faults that the panel can switch on. */
export function openPreviewStorage(name: string): KeyValueStorage {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () =>
      switches.get().storageUnreadable
        ? Promise.reject(new Error('The storage did not answer.'))
        : storage.getAllKeys(),
    setMany: texts =>
      switches.get().storageFull
        ? Promise.reject(new Error('The storage is full.'))
        : storage.setMany(texts),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
    clear: () => storage.clear(),
  };
}
