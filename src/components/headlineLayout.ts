// Chooses the largest type at which a headline fits on one line, beside a second figure if it can.
import type { ScaledSize } from 'react-native';

import type { Figure } from '../domain/figure';
import tokens from '../primitives/tokens.json';

const TYPE_STEPS = ['2xl', 'xl', 'lg'] as const;
// The padding of the screen and of the card, and the card's border, on both sides.
const HORIZONTAL_INSET = 2 * (2 * tokens.spacing[4] + 1);
const EYEBROW_CHARACTER_WIDTH = 8.2;

export function chooseHeadlineLayout(
  primary: Figure,
  secondary: Figure | undefined,
  { width, fontScale }: ScaledSize,
) {
  const availableWidth = (Math.min(width, tokens.columnWidth) - HORIZONTAL_INSET) / fontScale;
  const measureText = (text: string, step: keyof typeof tokens.type) =>
    text.length * tokens.type[step].size * tokens.monoGlyphWidthEm;
  const findStep = (maxWidth: number) =>
    TYPE_STEPS.find((step) => measureText(primary.text, step) <= maxWidth);

  const secondaryWidth = secondary
    ? tokens.spacing[4] +
      Math.max(
        measureText(secondary.text, 'base'),
        secondary.label.length * EYEBROW_CHARACTER_WIDTH,
      )
    : 0;
  const sharedStep = findStep(availableWidth - secondaryWidth);
  const isSideBySide = sharedStep === '2xl' || sharedStep === 'xl';
  const step = isSideBySide ? sharedStep : (findStep(availableWidth) ?? 'base');
  return { variant: `mono-${step}` as const, isSideBySide };
}
