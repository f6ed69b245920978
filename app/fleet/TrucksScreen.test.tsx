import { screen } from '@testing-library/react-native';

import { buildTruck } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

function renderTrucks(truckFields) {
  return renderScreen('Trucks', undefined, {
    documents: { trucks: [buildTruck(truckFields)] },
  });
}

describe('Trucks', () => {
  it.each([
    [' White Ford ', 'White Ford'],
    ['truck 1', 'Another truck already has this name.'],
    [' ', 'Enter a name.'],
  ])('after saving the name %j, shows %j', async (name, expectedText) => {
    await renderTrucks();
    await pressByRole('button', 'Add truck');

    await enterText('Truck name', name);
    await pressByRole('button', 'Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Retire truck', true],
    ['Restore truck', false],
  ])('%s sets retired to %s', async (buttonName, retired) => {
    const { database } = await renderTrucks({ retired: !retired });

    await pressByRole('button', 'Edit Truck 1');
    await pressByRole('button', buttonName);

    expect(database.listDocuments('trucks')).toMatchObject([{ retired }]);
  });
});
