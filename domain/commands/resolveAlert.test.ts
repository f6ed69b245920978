import { NOW } from '@/test/builders';
import {
  buildBlockedAlert,
  buildLeftBehindDocuments,
} from '@/test/builders/dispatch';
import {
  createTestContext,
  switchCaller,
} from '@/test/harness/createTestContext';

import { resolveAlert } from './resolveAlert';

const INPUT = { alert_id: 'alert-1' };

it('keeps the first resolution when it is repeated', async () => {
  const context = createTestContext(
    { alerts: [buildBlockedAlert()] },
    'office-1'
  );
  await resolveAlert(context, INPUT);

  expect(await resolveAlert(switchCaller(context, 'owner-1'), INPUT)).toEqual({
    ok: true,
  });
  expect(context.database.listDocuments('alerts')).toMatchObject([
    { resolved_at: NOW, resolved_by: 'office-1' },
  ]);
});

it('returns cart_not_collected while a cart is left behind', async () => {
  const context = createTestContext(buildLeftBehindDocuments(), 'office-1');

  expect(await resolveAlert(context, INPUT)).toEqual({
    ok: false,
    code: 'cart_not_collected',
  });
});

it('returns not_found for an alert of another company', async () => {
  const context = createTestContext(
    { alerts: [{ ...buildBlockedAlert(), company_id: 'company-2' }] },
    'office-1'
  );

  expect(await resolveAlert(context, INPUT)).toEqual({
    ok: false,
    code: 'not_found',
  });
});
