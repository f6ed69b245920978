import { createBlankDraft } from '@/domain/inspections/drafts';
import { buildAssignedStop, buildInspection } from '@/test/builders';
import { createTestPhone } from '@/test/harness/createTestPhone';

jest.mock('@/lib/utils/logError');

let phone;
let draft;

function getDrafts() {
  return phone.session.drafts.store.getState().drafts;
}

beforeEach(async () => {
  phone = await createTestPhone({
    documents: { stops: [buildAssignedStop()] },
  });
  await phone.setConnected(false);
  const { file } = await phone.session.drafts.captureVideoFile({
    source: 'camera',
    targetId: 'draft-1',
  });
  const inspection = buildInspection();
  draft = {
    ...createBlankDraft('draft-1', inspection),
    checklist: inspection.checklist,
    video: file,
  };
  await phone.session.drafts.saveDraft(draft);
});

describe('openInspectionDrafts', () => {
  it('restores a draft after a restart', async () => {
    await phone.restartApp();

    expect(getDrafts()).toEqual([draft]);
  });

  it("hides a draft from the phone's next user", async () => {
    phone.sessionManager.close();
    await phone.services.server.restoreSignIn(
      phone.services.keyValueStorage,
      'driver-2'
    );

    await phone.restartApp();

    expect(phone.session.userId).toBe('driver-2');
    expect(getDrafts()).toEqual([]);
  });

  it('keeps a draft and its video until the same user signs in again', async () => {
    await phone.sessionManager.signOut();
    await phone.services.server.restoreSignIn(
      phone.services.keyValueStorage,
      'driver-1'
    );

    await phone.restartApp();

    expect(getDrafts()).toEqual([draft]);
    expect(phone.services.videoFiles.listFiles()).toEqual([
      draft.video.local_uri,
    ]);
  });

  it('drops a stored draft that is already in the outbox, and keeps its video', async () => {
    await phone.session.drafts.submitDraft(draft.id, null);
    await phone.session.storage.writeValue(`drafts/${draft.id}`, draft);

    await phone.restartApp();

    expect(getDrafts()).toEqual([]);
    expect(phone.services.videoFiles.listFiles()).toEqual([
      draft.video.local_uri,
    ]);
  });

  it('drops a stored draft when the first sync shows that it was submitted', async () => {
    await phone.database.runTransaction(async (transaction) =>
      transaction.set('inspections', buildInspection({ id: draft.id }))
    );

    await phone.setConnected(true);

    expect(getDrafts()).toEqual([]);
  });

  it('submits a draft once when two submits overlap', async () => {
    const { drafts } = phone.session;

    const outcomes = await Promise.all([
      drafts.submitDraft(draft.id, null),
      drafts.submitDraft(draft.id, null),
    ]);

    expect(outcomes).toEqual(['submitted', 'no_draft']);
  });

  it.each([
    ['discard', (drafts) => drafts.discardDraft(draft.id)],
    ['save', (drafts) => drafts.saveDraft({ ...draft, note: 'Late edit' })],
  ])(
    'keeps the submitted video and no draft when a %s overlaps Submit',
    async (_, runAction) => {
      const { drafts } = phone.session;

      await Promise.all([
        drafts.submitDraft(draft.id, null),
        runAction(drafts),
      ]);

      expect(getDrafts()).toEqual([]);
      expect(phone.services.videoFiles.listFiles()).toEqual([
        draft.video.local_uri,
      ]);
    }
  );

  it('keeps the draft and its video when a discard cannot be stored', async () => {
    phone.services.keyValueStorage.faults.failsWrites = true;

    await expect(phone.session.drafts.discardDraft(draft.id)).rejects.toThrow();

    expect(getDrafts()).toEqual([draft]);
    expect(phone.services.videoFiles.listFiles()).toEqual([
      draft.video.local_uri,
    ]);
  });

  it('attaches a pending recording at the first foreground after a background launch', async () => {
    await phone.setForeground(false);
    await phone.restartApp();
    phone.services.videoCapture.setPendingVideo({ durationMs: 61_000 });

    await phone.setForeground(true);

    expect(getDrafts()).toMatchObject([
      { video: { duration_s: 61, source: 'camera' } },
    ]);
  });

  it('stores why a pending recording was rejected', async () => {
    phone.services.videoCapture.setPendingVideo({ durationMs: 4000 });

    await phone.restartApp();

    expect(getDrafts()).toEqual([
      { ...draft, video_failure: { code: 'too_short', duration_s: 4 } },
    ]);
  });
});
