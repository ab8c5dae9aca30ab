// Chooses the largest type at which a headline fits on one line, beside a second figure if it can.
import type { ScaledSize } from 'react-native';

import type { Figure } from '../domain/figure';
import { getCardContentWidth, measureMonoText } from '../primitives/textMetrics';
import tokens from '../primitives/tokens.json';

const TYPE_STEPS = ['2xl', 'xl', 'lg'] as const;
const EYEBROW_CHARACTER_WIDTH = 8.2;

export function chooseHeadlineLayout(
  primary: Figure,
  secondary: Figure | undefined,
  windowSize: ScaledSize,
) {
  const availableWidth = getCardContentWidth(windowSize) / windowSize.fontScale;
  const findStep = (maxWidth: number) =>
    TYPE_STEPS.find((step) => measureMonoText(primary.text, step) <= maxWidth);

  const secondaryWidth = secondary
    ? tokens.spacing[4] +
      Math.max(
        measureMonoText(secondary.text, 'base'),
        secondary.label.length * EYEBROW_CHARACTER_WIDTH,
      )
    : 0;
  const sharedStep = findStep(availableWidth - secondaryWidth);
  const isSideBySide = sharedStep === '2xl' || sharedStep === 'xl';
  const step = isSideBySide ? sharedStep : (findStep(availableWidth) ?? 'base');
  return { variant: `mono-${step}` as const, isSideBySide };
}
