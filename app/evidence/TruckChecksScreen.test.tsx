import { screen } from '@testing-library/react-native';

import { NOW, buildInspection, buildTruck } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

function renderTruckChecks() {
  const checklist = {
    tires: true,
    lights: false,
    fuel: true,
    straps: true,
    ramp: true,
  };
  return renderScreen('TruckChecks', undefined, {
    documents: {
      trucks: [buildTruck(), buildTruck({ id: 'truck-2', name: 'Truck 2' })],
      inspections: [
        buildInspection({
          kind: 'truck_morning',
          truck_id: 'truck-1',
          cart_id: null,
          checklist,
          note: 'Left light is out',
          applied_at: NOW,
        }),
      ],
    },
  });
}

describe('TruckChecks', () => {
  it('names the driver and the failed items', async () => {
    await renderTruckChecks();

    expect(screen.getByRole('button', { name: /· Truck 1/ })).toHaveTextContent(
      /Marcus Reed.*Lights/
    );
  });

  it('filters by truck', async () => {
    await renderTruckChecks();

    await pressByRole('checkbox', 'Truck 2');

    expect(await screen.findByText('No truck checks yet')).toBeOnTheScreen();
  });
});
