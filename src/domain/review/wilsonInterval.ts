// The Wilson score interval of a proportion.

// The 95th percentile of the standard normal distribution, for a two-sided 90% interval.
const Z_SCORE = 1.6448536269514722;

/** Returns the lower bound of the 90% interval, as a fraction. */
export function calculateWilsonLowerBound(successCount: number, trialCount: number): number {
  const zSquared = Z_SCORE ** 2;
  const variance = (successCount * (trialCount - successCount)) / trialCount + zSquared / 4;
  return (successCount + zSquared / 2 - Z_SCORE * Math.sqrt(variance)) / (trialCount + zSquared);
}
