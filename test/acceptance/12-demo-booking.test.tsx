import { screen } from '@testing-library/react-native';

import { SAMPLE_COMPANY_ID } from '@/lib/demo/sample/sampleIds';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { bookCart } from '@/test/ui/bookingForm';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const GUEST_NAME = 'Nina Calloway';

/** Returns a spy on each method through which the app can start a request. */
function spyOnRequests({ server, push }) {
  return [
    jest.spyOn(server, 'createBackend'),
    jest.spyOn(server.auth, 'signIn'),
    jest.spyOn(server.auth, 'sendPasswordReset'),
    jest.spyOn(push, 'register'),
  ];
}

it('sends nothing for a demo booking, and shows sign-in after the exit', async () => {
  const company = await createEmulatorCompany();
  const app = await renderApp(
    createEmulatorPhoneOptions(company, { userId: null })
  );
  const requestSpies = spyOnRequests(app.services);
  await pressByRole('button', 'Try the demo');
  await pressByRole('button', 'View as owner');

  await bookCart({ cartNumber: '51', guestName: GUEST_NAME });
  await screen.findByText('Booking saved');
  const booking = Object.values(app.phone.getData().bookings).find(
    ({ guest_name }) => guest_name === GUEST_NAME
  );
  await pressByRole('button', 'Exit demo');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(booking.company_id).toBe(SAMPLE_COMPANY_ID);
  expect(await company.database.get('bookings', booking.id)).toBeNull();
  requestSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
