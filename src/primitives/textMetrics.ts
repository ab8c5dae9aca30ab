// Estimates widths without a layout pass, which is possible because mono glyphs are all one width.
import type { ScaledSize } from 'react-native';

import tokens from './tokens.json';

// The padding of the screen and of a card, and the card's border, on both sides.
const CARD_INSET = 2 * (2 * tokens.spacing[4] + 1);
// An input's padding and border.
const INPUT_INSET = tokens.spacing[3] + tokens.spacing[1] + 2;
const SUFFIX_CHARACTER_WIDTH = 6.5;
const INPUT_STEPS = ['base', 'sm', 'xs'] as const;

type TypeStep = keyof typeof tokens.type;

export function measureMonoText(text: string, step: TypeStep): number {
  return text.length * tokens.type[step].size * tokens.monoGlyphWidthEm;
}

export function getCardContentWidth({ width }: ScaledSize): number {
  return Math.min(width, tokens.columnWidth) - CARD_INSET;
}

/** Keeps a long number whole in a half-width field: first drops its suffix, then shrinks it. */
export function fitNumberInField(text: string, suffix: string, windowSize: ScaledSize) {
  const inputWidth = (getCardContentWidth(windowSize) - tokens.spacing[3]) / 2 - INPUT_INSET;
  const suffixWidth = tokens.spacing[3] + suffix.length * SUFFIX_CHARACTER_WIDTH;
  return {
    step: INPUT_STEPS.find((step) => measureMonoText(text, step) <= inputWidth) ?? ('2xs' as const),
    hasRoomForSuffix: measureMonoText(text, 'base') + suffixWidth <= inputWidth,
  };
}
