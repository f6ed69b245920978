import { EMULATOR_ENVIRONMENT } from '@/dev/config/servers';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
