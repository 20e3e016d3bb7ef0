import { getTint, palettes, toneColorNames } from './tokens';

/** WCAG 2.2, level AA, for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;
const TONE_COLOR_NAMES = Object.values(toneColorNames);

/** Returns the red, green, blue and, if present, alpha channels, each from 0 to 1. */
function parseChannels(hexColor: string): number[] {
  return (hexColor.match(/[0-9a-f]{2}/gi) ?? []).map(pair => parseInt(pair, 16) / 255);
}

function blendOverSurface(translucentColor: string, surfaceColor: string): number[] {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3] ?? 1;
  return parseChannels(surfaceColor).map(
    (channel, index) => alpha * (channels[index] ?? 0) + (1 - alpha) * channel,
  );
}

function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundChannels: number[]): number {
  const luminances = [parseChannels(textColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  it.each(['background', 'surface', 'surfaceRaised', 'bubbleOutbound'] as const)(
    'keeps every text colour legible on %s',
    surfaceName => {
      const illegibleNames = ['text' as const, ...TONE_COLOR_NAMES].filter(
        name =>
          getContrastRatio(colors[name], parseChannels(colors[surfaceName])) < MIN_CONTRAST_RATIO,
      );

      expect(illegibleNames).toEqual([]);
    },
  );

  it.each(TONE_COLOR_NAMES)('keeps text legible on the tint of %s', name => {
    const ratios = [colors.background, colors.surface].flatMap(surface =>
      [colors[name], colors.textMuted].map(text =>
        getContrastRatio(text, blendOverSurface(getTint(colors[name]), surface)),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(['accent', 'danger'] as const)('keeps the label of a filled %s button legible', name => {
    const ratio = getContrastRatio(colors.onAccent, parseChannels(colors[name]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
