/**
 * Keeps the Auth session in `storage`, so that it survives a restart. It has the shape of
 * `getReactNativePersistence`, which Firebase's Node build does not export.
 */
export function createStoragePersistence(storage) {
  return class StoragePersistence {
    static type = 'LOCAL';
    type = 'LOCAL';
    _isAvailable = async () => true;
    _set = (key, value) => storage.setItem(key, JSON.stringify(value));
    _get = async (key) => JSON.parse(await storage.getItem(key));
    _remove = (key) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };
}
