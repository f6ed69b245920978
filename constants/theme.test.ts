import { palettes, tones } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(textTokens, fillTokens) {
  return textTokens.flatMap((text) =>
    fillTokens.map((fill) => ({ text, fill }))
  );
}

const TOKEN_PAIRS = [
  ...combineTokens(
    [
      'textPrimary',
      'textHeading',
      'textSecondary',
      'link',
      'success',
      'info',
      'warning',
      'danger',
    ],
    ['background', 'surface', 'surfaceSelected']
  ),
  ...combineTokens(
    ['textPrimary', 'textSecondary', 'link'],
    ['successSurface', 'infoSurface', 'warningSurface', 'dangerSurface']
  ),
  ...combineTokens(['textPlaceholder'], ['background', 'surface']),
  ...combineTokens(
    ['onEmphasis', 'onEmphasisSecondary', 'accent'],
    ['surfaceEmphasis']
  ),
  ...Object.values(tones),
  { text: 'onLink', fill: 'link' },
];

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  it.each(TOKEN_PAIRS)(
    'has a contrast of at least 4.5 for $text on $fill',
    ({ text, fill }) => {
      expect(
        getContrastRatio(colors[text], colors[fill])
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  );

  it('has a contrast of at least 3 for the outline of an input', () => {
    expect(
      getContrastRatio(colors.inputBorder, colors.background)
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
