import { Asset } from 'expo-asset';

import sampleVideo from '@/assets/videos/walk-around.mp4';

/** Returns a playable URI of the bundled 12 s walk-around clip. */
export async function getSampleVideoUri(): Promise<string> {
  const asset = await Asset.fromModule(sampleVideo).downloadAsync();
  return asset.localUri ?? asset.uri;
}
