import { bookings } from './bookings';
import { clock } from './clock';
import { common } from './common';
import { company } from './company';
import { dispatch } from './dispatch';
import { evidence } from './evidence';
import { failures } from './failures';
import { fleet } from './fleet';
import { inspections } from './inspections';
import { links } from './links';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { problems } from './problems';
import { rentals } from './rentals';
import { route } from './route';
import { settings } from './settings';
import { setup } from './setup';
import { shell } from './shell';
import { signIn } from './signIn';
import { stopDetail } from './stopDetail';
import { team } from './team';
import { timesheets } from './timesheets';
import { unsent } from './unsent';
import { videos } from './videos';

export const en = {
  bookings,
  clock,
  common,
  company,
  dispatch,
  evidence,
  failures,
  fleet,
  inspections,
  links,
  notifications,
  pickers,
  problems,
  rentals,
  route,
  settings,
  setup,
  shell,
  signIn,
  stopDetail,
  team,
  timesheets,
  unsent,
  videos,
};
