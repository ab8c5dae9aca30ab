// The odds and Greeks of a call position, each with its meaning in money.
import { describeProfit, type Figure } from '../figure';
import { formatMoney, formatNumber, formatPercent, formatPrice } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { calculateCallGreeks, calculateProbabilityAbove, type ModelInputs } from './blackScholes';
import { calculateExpiryProfit, canProfit, DAYS_PER_YEAR, type CallPosition } from './callPosition';

/** Returns the Greeks of the whole position: theta per day, and vega per percentage point. */
function calculatePositionGreeks({ strategy, shares }: CallPosition, inputs: ModelInputs) {
  const call = calculateCallGreeks(inputs);
  const [stockCount, callCount] = strategy === 'long-call' ? [0, shares] : [shares, -shares];
  return {
    delta: stockCount + callCount * call.delta,
    gamma: callCount * call.gamma,
    theta: (callCount * call.theta) / DAYS_PER_YEAR,
    vega: (callCount * call.vega) / 100,
  };
}

export function describeEstimates(
  position: CallPosition,
  inputs: ModelInputs,
  format: NumberFormat,
): Figure[] {
  const { delta, gamma, theta, vega } = calculatePositionGreeks(position, inputs);
  const unitMove = formatMoney(1, format);
  const describeChange = (amount: number) =>
    `${amount < 0 ? 'lose' : 'gain'} about ${formatMoney(Math.abs(amount), format)}`;
  const describeGreek = (label: string, value: number, detail: string) => ({
    label,
    text: formatNumber(value, format, { minDecimals: 2, maxDecimals: 2, isSigned: true }),
    detail,
  });
  const describeChance = (label: string, level: number) => ({
    label,
    text: formatPercent(100 * calculateProbabilityAbove(inputs, level), format),
    detail: `The stock ends above ${formatPrice(level, format, { hasSymbol: true })} at expiry`,
  });
  const typicalMove = inputs.spot * inputs.volatility * Math.sqrt(inputs.years);

  return [
    {
      label: 'Implied volatility',
      text: formatPercent(100 * inputs.volatility, format),
      detail: `The premium prices in a move of about ${formatMoney(typicalMove, format)} by expiry`,
    },
    canProfit(position)
      ? describeChance('Chance of profit', position.breakEven)
      : {
          label: 'Chance of profit',
          text: formatPercent(0, format),
          detail: 'No stock price gives a profit at expiry',
        },
    describeChance('Chance in the money', position.strike),
    describeGreek('Delta', delta, `You ${describeChange(delta)} if the stock rises ${unitMove}`),
    describeGreek(
      'Gamma',
      gamma,
      `Each further ${unitMove} rise pays about ${formatMoney(Math.abs(gamma), format)} ${gamma < 0 ? 'less' : 'more'}`,
    ),
    describeGreek('Theta', theta, `You ${describeChange(theta)} a day if nothing else moves`),
    describeGreek('Vega', vega, `You ${describeChange(vega)} if volatility rises one point`),
  ];
}

export function describeExpiryDay(
  position: CallPosition,
  spot: number,
  format: NumberFormat,
): Figure[] {
  return [
    {
      label: 'Intrinsic value',
      text: formatPrice(Math.max(0, spot - position.strike), format, { hasSymbol: true }),
      detail: 'Per share. On expiry day no time value is left',
    },
    describeProfit('P/L at stock price', calculateExpiryProfit(position, spot), format),
  ];
}
