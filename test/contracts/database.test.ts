import { createMemoryDatabase } from '@/lib/demo/createMemoryDatabase';

import { describeDatabaseContract } from './describeDatabaseContract';

describeDatabaseContract(createMemoryDatabase);
