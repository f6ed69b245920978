import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { renderComponent } from '@/test/ui/renderComponent';

import { CrashBoundary } from './CrashBoundary';

it('remounts its children when the user reopens the app after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  renderComponent(
    <CrashBoundary>
      <Child />
    </CrashBoundary>
  );
  Child.mockImplementation(() => <AppText>Route</AppText>);

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Cartside' }));

  expect(screen.getByText('Route')).toBeOnTheScreen();
});
