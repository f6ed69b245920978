import { fireEvent, screen } from '@testing-library/react-native';

import { runInAct } from './runInAct';

export async function enterText(label, text) {
  await runInAct(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}
