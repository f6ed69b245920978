import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import type { Request } from 'express';

import { DEV_BUCKET } from '@/dev/config/servers';
import { SECOND_MS } from '@/domain/time/durations';

const SIGNATURE_PARAMETER = 'X-Amz-Signature';

/** Checks the Signature Version 4 of `request`, and a presigned URL's expiry at `now`. */
export async function isRequestAuthorized(
  request: Request,
  now: Date
): Promise<boolean> {
  const url = new URL(request.originalUrl, `http://${request.get('Host')}`);
  const querySignature = url.searchParams.get(SIGNATURE_PARAMETER);
  url.searchParams.delete(SIGNATURE_PARAMETER);
  const datetime =
    url.searchParams.get('X-Amz-Date') ?? request.get('X-Amz-Date');
  if (!datetime) return false;

  const signer = new AwsV4Signer({
    ...DEV_BUCKET,
    service: 's3',
    method: request.method,
    url: url.toString(),
    datetime,
    signQuery: querySignature !== null,
  });
  if (querySignature === null) {
    return request.get('Authorization') === (await signer.authHeader());
  }

  const lifetimeMs = Number(url.searchParams.get('X-Amz-Expires')) * SECOND_MS;
  return (
    querySignature === (await signer.signature()) &&
    now.getTime() <= parseISO(datetime).getTime() + lifetimeMs
  );
}
