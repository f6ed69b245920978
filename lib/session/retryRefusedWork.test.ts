import { SECOND_MS } from '@/domain/time/durations';
import { ARRIVAL_RECORD } from '@/test/builders/outboxRecords';
import { signInUser } from '@/test/harness/signInUser';
import { updateDocument } from '@/test/harness/updateDocument';
import { createUploadPhone } from '@/test/uploads/phoneUploads';
import { getStoredVideo } from '@/test/uploads/serverUploads';

/** Returns a phone with a refused record and a refused video, which the server would now accept. */
async function createRefusedPhone() {
  const phone = await createUploadPhone({ failure: 'auth' });
  phone.services.server.setFault('denied');
  await phone.session.outbox.enqueueRecord(ARRIVAL_RECORD);
  await phone.clock.advanceTime(SECOND_MS);
  phone.services.server.setFault(null);
  phone.services.videoStore.setFailure(null);
  return phone;
}

async function reactivateDriver(phone) {
  await updateDocument(phone, 'users', 'driver-1', { active: false });
  await updateDocument(phone, 'users', 'driver-1', { active: true });
  await signInUser(phone, 'driver-1');
}

function promoteDriver(phone) {
  return updateDocument(phone, 'users', 'driver-1', { role: 'office' });
}

describe.each([
  ['a reactivation', reactivateDriver],
  ['a role change', promoteDriver],
])('after %s', (_name, changeAccess) => {
  it('sends a refused record', async () => {
    const phone = await createRefusedPhone();

    await changeAccess(phone);

    expect(phone.database.listDocuments('stop_events')).toHaveLength(1);
  });

  it('sends a refused video', async () => {
    const phone = await createRefusedPhone();

    await changeAccess(phone);

    expect(getStoredVideo(phone).state).toBe('uploaded');
  });
});
