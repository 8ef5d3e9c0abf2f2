/** Arabic-Indic and Persian digits, which NFKC leaves as they are. Their low nibble is their value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts full-width and Eastern Arabic digits and signs to ASCII, trims, and lowercases. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066B', '.')
    .trim()
    .toLowerCase();
}
