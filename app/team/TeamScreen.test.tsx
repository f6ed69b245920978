import { screen } from '@testing-library/react-native';

import { buildShift, buildUser, buildVideo } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

async function renderTeam(options = {}) {
  const app = await renderApp({ userId: 'owner-1', ...options });
  await pressByRole('tab', 'Team');
  return app;
}

it('marks a driver who is clocked in and has a pending video', async () => {
  await renderTeam({
    documents: { shifts: [buildShift({ open: true })], videos: [buildVideo()] },
  });

  expect(screen.getByText('4 members · 1 clocked in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Marcus Reed/ })).toHaveTextContent(
    /Clocked in.*1 video pending/
  );
  expect(
    screen.getByRole('button', { name: /Kim Tran/ })
  ).not.toHaveTextContent(/Clocked in|pending/);
});

it('lists a deactivated member separately and does not count them', async () => {
  await renderTeam({
    documents: {
      users: [
        buildUser({ id: 'owner-1', role: 'owner' }),
        buildUser({ active: false }),
      ],
    },
  });

  expect(screen.getByText('Deactivated')).toBeOnTheScreen();
  expect(screen.getByText('1 member · 0 clocked in')).toBeOnTheScreen();
});

it('filters members by the search text', async () => {
  await renderTeam();

  await enterText('Search', ' TRAN ');

  expect(screen.getByText('Kim Tran')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Reed')).toBeNull();
});

it('says when no member matches', async () => {
  await renderTeam();

  await enterText('Search', 'Quentin');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('gives the office Timesheets and no Add button', async () => {
  await renderTeam({ userId: 'office-1' });
  expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();

  await pressByRole('button', /Timesheets/);

  expect(
    screen.getByRole('button', { name: 'Previous week' })
  ).toBeOnTheScreen();
});

it('keeps the list and shows a banner without signal', async () => {
  const app = await renderTeam();

  await app.setConnected(false);

  expect(screen.getByText('Kim Tran')).toBeOnTheScreen();
  expect(screen.getByText(/^No signal/)).toBeOnTheScreen();
});
