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
