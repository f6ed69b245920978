import { fireEvent, screen } from '@testing-library/react-native';

import { runInAct } from './renderApp';

/** Replaces the text of the field with `label`, and waits for its validation. */
export function typeIntoField(label, text) {
  return runInAct(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}
