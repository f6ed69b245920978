import { screen } from '@testing-library/react-native';

import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

function renderCompanySettings(options = {}) {
  return renderScreen('CompanySettings', undefined, options);
}

it('saves the name and a geocoded yard', async () => {
  const { phone } = await renderCompanySettings();

  await enterText('Company name', 'Island Carts');
  await enterText(/^Yard address/, '1 Bay Street, Southport');
  await pressByRole('button', 'Save');

  expect(phone.getData().company).toMatchObject({
    name: 'Island Carts',
    yard_lat: expect.closeTo(33.93, 1),
  });
});

it('warns when the yard cannot be geocoded', async () => {
  await renderCompanySettings();

  await enterText(/^Yard address/, 'Behind the marina');
  await pressByRole('button', 'Save');

  expect(screen.getByText(/The yard isn’t on the map/)).toBeOnTheScreen();
});

it("moves the phone's date to the chosen time zone", async () => {
  const { phone } = await renderCompanySettings({
    now: '2027-07-10T05:00:00.000Z',
  });

  await pressByRole('button', 'Time zone, Eastern');
  await pressByRole('radio', /Hawaii/);
  expect(screen.getByText(/It’s 7:00 PM there/)).toBeOnTheScreen();
  await pressByRole('button', 'Save');

  expect(phone.getData().today).toBe('2027-07-09');
});

it('shows the office no form', async () => {
  await renderCompanySettings({ userId: 'office-1' });

  expect(screen.getByText('For owners only')).toBeOnTheScreen();
});
