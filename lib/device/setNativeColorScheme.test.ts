import { Appearance } from 'react-native';

import { setNativeColorScheme } from './setNativeColorScheme';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the choice %s to the color scheme %s', (choice, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeColorScheme(choice);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
