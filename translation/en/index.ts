import { bookings } from './bookings';
import { clock } from './clock';
import { common } from './common';
import { failures } from './failures';
import { inspections } from './inspections';
import { links } from './links';
import { pickers } from './pickers';
import { route } from './route';
import { settings } from './settings';
import { shell } from './shell';
import { signIn } from './signIn';
import { stopDetail } from './stopDetail';
import { timesheets } from './timesheets';
import { unsent } from './unsent';
import { videos } from './videos';

export const en = {
  bookings,
  clock,
  common,
  failures,
  inspections,
  links,
  pickers,
  route,
  settings,
  shell,
  signIn,
  stopDetail,
  timesheets,
  unsent,
  videos,
};
