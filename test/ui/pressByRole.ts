import { fireEvent, screen } from '@testing-library/react-native';

import { runInAct } from './runInAct';

/** Presses the control with `role` and `name`, and waits for the work that it starts. */
export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name });
  await runInAct(() => {
    fireEvent.press(control);
  });
}
