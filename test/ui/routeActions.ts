import { fireEvent, screen } from '@testing-library/react-native';

import { updateDocument } from '@/test/harness/updateDocument';

import { runInAct } from './runInAct';

/** Runs the swipe action of `card` as a screen reader does. */
export function fireSwipeAction(card, actionName) {
  expect(card.props.accessibilityActions).toMatchObject([{ name: actionName }]);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function swipeStop(name, actionName) {
  const card = await screen.findByRole('button', { name });
  await runInAct(() => fireSwipeAction(card, actionName));
}

/** Changes a stop on the in-memory server, as the office would. */
export function updateStop(app, stopId, fields) {
  return runInAct(() => updateDocument(app, 'stops', stopId, fields));
}
