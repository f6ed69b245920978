import { screen } from '@testing-library/react-native';

import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

async function fillProfile() {
  const app = await renderApp();
  await pressByRole('button', 'Settings');
  await pressByRole('button', 'Edit profile');
  await enterText('Full name', 'Marc Reed');
  await enterText('Phone (optional)', '910.555.0142');
  return app;
}

it("shows a driver's saved name and phone in Settings", async () => {
  await fillProfile();

  await pressByRole('button', 'Save');

  expect(screen.getByText('Marc Reed')).toBeOnTheScreen();
  expect(screen.getByText('(910) 555-0142')).toBeOnTheScreen();
});

it('keeps the typed text when saving without signal', async () => {
  const app = await fillProfile();
  await app.setConnected(false);

  await pressByRole('button', 'Save');

  expect(screen.getByText(/^No signal\. Try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Marc Reed');
});
