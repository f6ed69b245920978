import { PixelRatio, Platform } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { textStyles } from '@/constants/theme';

import { AppText } from './AppText';

it.each([
  [false, textStyles.body.lineHeight],
  [true, undefined],
])(
  'with adjustsFontSizeToFit %s, has lineHeight %s',
  (adjustsFontSizeToFit, lineHeight) => {
    render(<AppText adjustsFontSizeToFit={adjustsFontSizeToFit}>42</AppText>);

    expect(screen.getByText('42')).toHaveStyle({ lineHeight });
  }
);

it('has no fixed lineHeight on Android above maxFontSizeMultiplier', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

  render(<AppText maxFontSizeMultiplier={1.3}>42</AppText>);

  expect(screen.getByText('42')).toHaveStyle({
    lineHeight: Platform.select({ ios: textStyles.body.lineHeight }),
  });
});
