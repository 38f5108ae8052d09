import { PALETTE_IDS } from '../../src/constants/recordOptions';
import {
  FIXED_COLORS,
  getPaletteTint,
  NOTE_COLORS,
  PALETTE_COLORS,
} from '../../src/data/palettes';
import { THEMES } from '../../src/data/themes';

const parseColor = hex =>
  hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

/** `color` is a hex colour, or a translucent one with the colour beneath it. */
function getLuminance(color) {
  const [upper, lower = upper] = [color].flat().map(parseColor);
  const alpha = upper[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = upper[index] * alpha + lower[index] * (1 - alpha);
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getLowestContrast(textColors, backgrounds) {
  const ratios = textColors.flatMap(text =>
    backgrounds.map(
      background =>
        (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05),
    ),
  );
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

// axe cannot compute contrast on a gradient, so the combinations in use are checked here.
describe.each(Object.values(THEMES))('contrast in $name', theme => {
  const {
    text,
    muted,
    accent,
    attention,
    danger,
    page,
    pageEnd,
    surface,
    control,
  } = theme;

  it('is at least 4.5 on plain backgrounds', () => {
    expect(
      getLowestContrast(
        [text, muted, accent, attention, danger],
        [page, pageEnd, surface, control],
      ),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('is at least 4.5 on every palette tint', () => {
    const tints = PALETTE_IDS.flatMap(paletteId =>
      [page, pageEnd].map(lower => [getPaletteTint(paletteId, theme), lower]),
    );
    expect(
      getLowestContrast([text, muted, attention], tints),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

describe('contrast of ink', () => {
  it('is at least 4.5 on notes and polaroids', () => {
    expect(
      getLowestContrast(
        [FIXED_COLORS.inkMuted],
        [...Object.values(NOTE_COLORS), FIXED_COLORS.paper],
      ),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('is at least 4.5 on avatars', () => {
    expect(
      getLowestContrast([FIXED_COLORS.ink], Object.values(PALETTE_COLORS)),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
