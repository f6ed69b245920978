import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/logins';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

it('shows "No stops today" when a driver with no stops signs in on a fresh install', async () => {
  const company = await createEmulatorCompany();
  await renderApp(createEmulatorPhoneOptions(company, { userId: null }));

  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    company.getEmail('driver-1')
  );
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await pressByRole('button', 'Sign in');

  expect(await screen.findByText('No stops today')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Route' })).toBeOnTheScreen();
});
