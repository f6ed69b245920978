import type { AccountAdmin } from './accountAdmin';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Geocoder } from './geocoder';
import type { ObjectStorage } from './objectStorage';
import type { PushSender } from './pushSender';

/** Everything outside the process that commands and triggers use. */
export interface ServerServices {
  database: Database;
  clock: Clock;
  createId: () => string;
  accountAdmin: AccountAdmin;
  geocoder: Geocoder;
  pushSender: PushSender;
  /** Null when no bucket is configured. */
  objectStorage: ObjectStorage | null;
}
