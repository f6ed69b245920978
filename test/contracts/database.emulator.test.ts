import { getFirestore } from 'firebase-admin/firestore';

import { getAdminApp } from '@/dev/seed/getAdminApp';
import { createFirestoreDatabase } from '@/functions/src/firebase/createFirestoreDatabase';

import { describeDatabaseContract } from './describeDatabaseContract';

describeDatabaseContract(() =>
  createFirestoreDatabase(getFirestore(getAdminApp()))
);
