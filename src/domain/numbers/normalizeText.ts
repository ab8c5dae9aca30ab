// Maps the digits, signs and spaces of other scripts and keyboards to ASCII.
// String.normalize('NFKC') is unsuitable because it also turns 5² into 52.

// The zero of each of these digit ranges: Arabic-Indic, Persian, Devanagari, Bengali.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];
const FULL_WIDTH_OFFSET = 0xfee0;

function normalizeCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  if (zero !== undefined) return String(codePoint - zero);
  if (/[\uFF01-\uFF5E]/.test(character)) return String.fromCharCode(codePoint - FULL_WIDTH_OFFSET);
  return character;
}

/** Apostrophes and the Arabic thousands separator can only group digits, so they become spaces. */
export function normalizeText(text: string): string {
  return text
    .replace(/[^ -~]/g, normalizeCharacter)
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/。/g, '.')
    .replace(/[\s'‘’\u066C]+/g, ' ')
    .trim();
}
