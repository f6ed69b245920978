import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { buildLockScreenContent } from '@/test/uploads/buildLockScreenContent';

import { renderUploadActivity } from './renderUploadActivity';

const PROPS = {
  ...buildLockScreenContent(40),
  unsentCount: 1,
  colors: {
    background: 'green',
    text: 'white',
    detail: 'gray',
    accent: 'yellow',
    alert: 'red',
  },
};

/** Evaluates the serialized layout as the widget extension does: with its globals alone. */
function renderBanner(environment) {
  const createNode = (type, props) => ({ type, props });
  const renderLayout = runInNewContext(`(${renderUploadActivity})`, {
    ...Object.fromEntries(Object.keys(components).map((name) => [name, name])),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  });
  return JSON.stringify(renderLayout(PROPS, environment).banner);
}

it('shows the summary and each upload with its progress', () => {
  const banner = renderBanner({ isStale: false });

  expect(banner).toContain('1 sending');
  expect(banner).toContain('Cart 42 · Check In');
  expect(banner).toContain('"type":"ProgressView","props":{"value":0.4');
  expect(banner).not.toContain('Open Cartside');
});

it('shows the last value with its time when stale', () => {
  const banner = renderBanner({ isStale: true });

  expect(banner).toContain('Sending · 40%');
  expect(banner).toContain('As of 9:41 AM. Open Cartside for the latest.');
});
