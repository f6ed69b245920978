import { Platform } from 'react-native';

import {
  buildLockScreenContent,
  buildLockScreenUpload,
} from '@/test/uploads/buildLockScreenContent';
import {
  emitNativeEvent,
  getActivityTexts,
  getNotificationTexts,
  nativeSystem,
  setAppState,
} from '@/test/uploads/nativeModules';

import { createLockScreen } from './createLockScreen';

function buildTapResponse(data) {
  return { notification: { request: { content: { data } } } };
}

async function showPercents(...percents) {
  const lockScreen = createLockScreen();
  for (const percent of percents) {
    await lockScreen.setContent(buildLockScreenContent(percent));
  }
  return lockScreen;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('updates one Live Activity and presents no notification', async () => {
    await showPercents(10, 40);

    expect(getActivityTexts()).toEqual(['Cart 42 · Check In: Sending · 40%']);
    expect(getNotificationTexts()).toEqual([]);
  });

  it('marks each update as stale 60 s later', async () => {
    const lockScreen = await showPercents(10);
    jest.spyOn(Date, 'now').mockReturnValue(1_000_000);

    await lockScreen.setContent(buildLockScreenContent(20));

    expect(nativeSystem.activity.staleDate).toEqual(new Date(1_060_000));
  });

  it('ends the activity with its final status once everything is sent', async () => {
    await showPercents(40, 100);

    expect(nativeSystem.activity.dismissal).toEqual({
      after: expect.any(Date),
    });
    expect(getActivityTexts()).toEqual(['Cart 42 · Check In: Sent']);
  });

  it('removes the activity of an earlier process', async () => {
    await showPercents(40);

    await createLockScreen().setContent(null);

    expect(nativeSystem.activity.dismissal).toBe('immediate');
  });

  it('stays under the 4 KB limit of ActivityKit with 50 uploads', async () => {
    const uploads = Array(50).fill(buildLockScreenUpload(0));

    await createLockScreen().setContent(buildLockScreenContent(0, { uploads }));

    expect(JSON.stringify(nativeSystem.activity.props).length).toBeLessThan(
      2000
    );
    expect(nativeSystem.activity.props.unsentCount).toBe(50);
  });

  it('falls back to passive notifications when Live Activities are off', async () => {
    nativeSystem.areActivitiesEnabled = false;

    await showPercents(40, 100);

    expect(getNotificationTexts()).toEqual(['Cart 42 · Check In: Sent']);
    expect(
      nativeSystem.notificationsById.get('upload-video-1').content
    ).toMatchObject({
      interruptionLevel: 'passive',
      sound: false,
    });
  });

  it('replaces the fallback with an activity in the foreground', async () => {
    setAppState('background');
    const lockScreen = await showPercents(10);
    expect(getNotificationTexts()).toHaveLength(1);

    setAppState('active');
    await lockScreen.setContent(buildLockScreenContent(10));

    expect(getActivityTexts()).toHaveLength(1);
    expect(getNotificationTexts()).toEqual([]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('uses a silent channel that the lock screen shows', async () => {
    await showPercents(10);

    const { channelId } =
      nativeSystem.notificationsById.get('upload-video-1').trigger;
    expect(nativeSystem.channelsById.get(channelId)).toMatchObject({
      importance: 'default',
      lockscreenVisibility: 'public',
      sound: null,
    });
  });

  it('replaces the notification every 10%', async () => {
    await showPercents(10, 15, 20, 25);

    expect(nativeSystem.presentationCount).toBe(2);
    expect(getNotificationTexts()).toEqual([
      'Cart 42 · Check In: Sending · 20%',
    ]);
  });

  it.each([
    [40, true],
    [100, false],
  ])('at %i percent sets sticky to %s', async (percent, sticky) => {
    await showPercents(percent);

    expect(
      nativeSystem.notificationsById.get('upload-video-1').content.sticky
    ).toBe(sticky);
  });

  it('dismisses the upload notifications of an earlier process and no others', async () => {
    await showPercents(40);
    nativeSystem.notificationsById.set('push-1', {
      identifier: 'push-1',
      content: {},
    });

    await createLockScreen().setContent(null);

    expect([...nativeSystem.notificationsById.keys()]).toEqual(['push-1']);
  });

  it('presents the status once the permission is granted', async () => {
    nativeSystem.areNotificationsGranted = false;
    const lockScreen = await showPercents(40);
    expect(getNotificationTexts()).toEqual([]);

    nativeSystem.areNotificationsGranted = true;
    await lockScreen.setContent(buildLockScreenContent(40));

    expect(getNotificationTexts()).toHaveLength(1);
  });
});

describe('taps', () => {
  it.each([
    ['url', { url: 'cartside://videos' }, 1],
    ['url', { url: 'cartside://other' }, 0],
    ['response', buildTapResponse({ source: 'uploads' }), 1],
    ['response', buildTapResponse({ stop_id: 'stop-1' }), 0],
  ])(
    'reports the %s event %j %i times',
    (eventName, payload, expectedCount) => {
      const listener = jest.fn();
      createLockScreen().subscribeToTaps(listener);

      emitNativeEvent(eventName, payload);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it.each([
    { launchUrl: 'cartside://videos' },
    { launchResponse: buildTapResponse({ source: 'uploads' }) },
  ])('reports the launch %j to the first subscriber only', (launchState) => {
    Object.assign(nativeSystem, launchState);
    const listener = jest.fn();

    createLockScreen().subscribeToTaps(listener);
    createLockScreen().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
