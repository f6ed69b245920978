import { Platform } from 'react-native';

import { openSettings, openURL } from 'expo-linking';

import { createLinkOpener } from './createLinkOpener';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

const links = createLinkOpener();

beforeEach(() => {
  openURL.mockResolvedValue(true);
  openSettings.mockResolvedValue(undefined);
});

it('keeps # and & inside the destination of the directions', async () => {
  await links.openDirections('12 Sand & Surf Ct #4, Oak Island');

  const query = '12%20Sand%20%26%20Surf%20Ct%20%234%2C%20Oak%20Island';
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: `maps://?daddr=${query}&dirflg=d`,
      android: `google.navigation:q=${query}`,
    })
  );
});

it('opens directions to coordinates', async () => {
  await links.openDirections({ lat: 33.9166, lng: -78.1611 });

  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('=33.9166,-78.1611')
  );
});

it('opens a call', async () => {
  expect(await links.openCall('+19105550142')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:+19105550142');
});

it('reports a rejected call as a failure only on Android', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await links.openCall('+19105550142')).toBe(Platform.OS === 'ios');
});

it('opens a text with an encoded body', async () => {
  await links.openText('+19105550142', 'Sun & Sand');

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'sms:+19105550142&body=Sun%20%26%20Sand',
      android: 'sms:+19105550142?body=Sun%20%26%20Sand',
    })
  );
});

it('opens a web page', async () => {
  await links.openWebPage('https://example.com/about');

  expect(openURL).toHaveBeenLastCalledWith('https://example.com/about');
});

it('opens the settings of the app', async () => {
  expect(await links.openPhoneSettings()).toBe(true);
  expect(openSettings).toHaveBeenCalled();
});

it('resolves to false when no app handles the link', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await links.openDirections('214 Sandpiper Lane')).toBe(false);
});
