import { generateKeyPairSync } from 'node:crypto';

/** Returns a private key in the format of an APNs .p8 file. */
export function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}
