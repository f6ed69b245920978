import { createMemoryStorage } from '@/lib/demo/createMemoryStorage';

import { createVersionedStorage } from './createVersionedStorage';

it('reads no values from a namespace that starts with its own', async () => {
  const storage = createMemoryStorage();
  await createVersionedStorage(storage, 'users/driver-10').writeValue(
    'outbox/1',
    'entry'
  );

  expect(
    await createVersionedStorage(storage, 'users/driver-1').readValues('')
  ).toEqual([]);
});

it('rejects a value with an unknown format version', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('cartside/app/profile', '{"version":2,"value":{}}');

  await expect(
    createVersionedStorage(storage, 'app').readValue('profile')
  ).rejects.toThrow('format version 2');
});
