import { createMemoryStorage } from '@/lib/demo/createMemoryStorage';

/** In-memory storage whose reads or writes fail while the `faults` flag is set. */
export function createFakeStorage() {
  const storage = createMemoryStorage();
  const faults = { failsReads: false, failsWrites: false };

  function addFault(flagName, method) {
    return async (...args) => {
      if (faults[flagName]) throw new Error(`storage fault: ${flagName}`);
      return method(...args);
    };
  }

  return {
    faults,
    getItem: addFault('failsReads', storage.getItem),
    getAllKeys: addFault('failsReads', storage.getAllKeys),
    multiGet: addFault('failsReads', storage.multiGet),
    setItem: addFault('failsWrites', storage.setItem),
    multiRemove: addFault('failsWrites', storage.multiRemove),
  };
}
