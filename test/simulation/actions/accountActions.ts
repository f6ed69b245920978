export function toggleNotifications(phone) {
  return phone.session.outbox.enqueueRecord({
    kind: 'user_settings',
    user_id: phone.userId,
    fields: {
      notifications_enabled: !phone.getData().user.notifications_enabled,
    },
  });
}

/** Confirms that the phone's pending videos are discarded. */
export function signOut(phone) {
  const { removedFileUris } = phone.simulation;
  for (const { video } of phone.getUploadItems()) {
    removedFileUris.add(video.local_uri);
  }
  return phone.sessionManager.signOut();
}
