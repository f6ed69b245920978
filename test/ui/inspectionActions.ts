import { screen } from '@testing-library/react-native';

import { CART_ITEM_LABELS } from '@/dev/browser/inspectionSteps';
import { buildAssignedStop, buildCart, buildPickupStop } from '@/test/builders';

import { pressByRole } from './pressByRole';
import { renderApp } from './renderApp';

/** Renders the app with carts 42 and 17, and opens the Check In of `stop-1`. */
export async function renderCheckIn(options = {}) {
  const app = await renderApp({
    documents: {
      carts: [buildCart(), buildCart({ number: '17', seats: 4 })],
      stops: [buildAssignedStop(), buildPickupStop()],
    },
    ...options,
  });
  await pressByRole('button', 'Start Check In');
  return app;
}

export async function pressCheckboxes(labels) {
  for (const label of labels) await pressByRole('checkbox', label);
}

/** Checks the items and records a video. */
export async function fillInspection(itemLabels = CART_ITEM_LABELS) {
  await pressCheckboxes(itemLabels);
  await pressByRole('button', 'Record video');
}

export function getSubmitButton() {
  return screen.getByRole('button', { name: /^Submit/ });
}

export function submitInspection() {
  return pressByRole('button', /^Submit/);
}

export function listDrafts(app) {
  return app.phone.session.drafts.store.getState().drafts;
}
