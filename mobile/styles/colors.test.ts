import { darkColors, lightColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme meets WCAG AA', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const grounds = [colors.background, colors.card, colors.panel, colors.input, colors.accentTint, colors.changed];

  test('text has a contrast of 4.5', () => {
    const texts = [colors.text, colors.textSecondary, ...tones.map(({ text }) => text)];
    const pairs = [
      ...texts.flatMap((text) => grounds.map((ground) => [text, ground])),
      ...tones.map(({ text, tint }) => [text, tint]),
      [colors.onAccent, colors.accent],
      [colors.onDanger, colors.danger],
      [colors.onInverse, colors.inverse],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('icons and the edges of inputs have a contrast of 3', () => {
    const pairs = [
      ...grounds.map((ground) => [colors.accent, ground]),
      ...[colors.background, colors.card, colors.panel].map((ground) => [colors.inputBorder, ground]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 3)).toEqual([]);
  });
});
