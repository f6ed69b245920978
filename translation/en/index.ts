import { common } from './common';
import { failures } from './failures';

export const en = {
  common,
  failures,
};
