const MIN_FONT_SIZE = 9;

/** Advance widths of Inter Semibold in em, rounded up within each class of characters. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ijlI.,:' ]/, 0.29],
  [/[1frt]/, 0.42],
  [/[–-]/, 0.51],
  [/[mwMW]/, 0.95],
  [/[a-z]/, 0.6],
  [/[\d+]/, 0.64],
  [/[ -ӿ]/, 0.72],
];

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce(
    (sum, character) =>
      sum + (CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? 1),
    0,
  );
}

/**
 * The first of `candidates` that fits `width` points at a legible size, with the largest such size.
 * It estimates, because measuring would cost a second layout pass for every cell of a month.
 */
export function fitText(candidates: readonly string[], width: number, maxFontSize: number) {
  return candidates
    .map((text) => ({ text, fontSize: Math.min(maxFontSize, width / estimateWidthEm(text)) }))
    .find(({ fontSize }) => fontSize >= MIN_FONT_SIZE);
}
