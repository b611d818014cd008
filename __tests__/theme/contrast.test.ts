import { type ColorName, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const BODY_TEXT_COLORS: ColorName[] = [
  'foreground',
  'foregroundSecondary',
  'foregroundTertiary',
  'primaryText',
];
const ALL_TEXT_COLORS: ColorName[] = [...BODY_TEXT_COLORS, 'highlightText', 'positive', 'error'];

const TEXT_COLORS_BY_SURFACE: [ColorName, ColorName[]][] = [
  ['background', ALL_TEXT_COLORS],
  ['card', ALL_TEXT_COLORS],
  ['sheet', ALL_TEXT_COLORS],
  ['track', BODY_TEXT_COLORS],
  ['primaryContainer', BODY_TEXT_COLORS],
  ['raised', ['foreground']],
  ['primary', ['primaryForeground']],
  ['mediaLabel', ['primaryForeground']],
  ['highlightContainer', ['highlightText']],
  ['error', ['background']],
  ['foreground', ['background']],
];
const COLOR_PAIRS = TEXT_COLORS_BY_SURFACE.flatMap(([surface, textColors]) =>
  textColors.map((text) => [text, surface]),
);

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, surface) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[surface])];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
