import { Asset } from 'expo-asset';

import { getSampleVideoUri } from './getSampleVideoUri';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

it('returns the local copy of the bundled clip', async () => {
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({
      uri: 'assets_videos_walkaround',
      localUri: 'file:///cache/clip.mp4',
    }),
  });

  expect(await getSampleVideoUri()).toBe('file:///cache/clip.mp4');
});
