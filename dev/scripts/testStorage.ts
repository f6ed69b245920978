import { getPackageBinary } from '@/dev/cli/paths';
import { runProcess } from '@/dev/cli/processes';
import { runScript } from '@/dev/cli/runScript';
import { DEV_BUCKET } from '@/dev/config/servers';
import { startSeaweedFs } from '@/dev/servers/startSeaweedFs';

runScript(async () => {
  const endpoint = await startSeaweedFs();
  return runProcess(
    getPackageBinary('jest'),
    ['test/contracts/objectStorage.test.ts', '--selectProjects', 'node'],
    {
      environment: {
        STORAGE_ENDPOINT: endpoint,
        STORAGE_BUCKET: DEV_BUCKET.bucket,
        STORAGE_REGION: DEV_BUCKET.region,
        STORAGE_ACCESS_KEY_ID: DEV_BUCKET.accessKeyId,
        STORAGE_SECRET_ACCESS_KEY: DEV_BUCKET.secretAccessKey,
      },
    }
  );
});
