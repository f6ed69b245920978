import { Dimensions } from 'react-native';

import { screen } from '@testing-library/react-native';

import { NOW, buildAssignedStop } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

function renderNarrowRoute(stop) {
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 1 },
  });
  return renderApp({ documents: { stops: [stop] } });
}

it('opens directions from an icon button', async () => {
  const app = await renderNarrowRoute(buildAssignedStop());
  expect(screen.queryByText('Directions')).toBeNull();

  await pressByRole('button', 'Directions');

  expect(app.services.links.openDirections).toHaveBeenCalledTimes(1);
});

it('shows the arrival time once on the stop', async () => {
  await renderNarrowRoute(
    buildAssignedStop({ status: 'arrived', arrived_at: NOW })
  );

  await pressByRole('button', /214 Sandpiper Lane/);

  expect(screen.getAllByText('Arrived 9:41 AM')).toHaveLength(1);
});
