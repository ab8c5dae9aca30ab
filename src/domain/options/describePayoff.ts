// The text summary of a payoff chart, for screen readers.
import { formatMoney, formatPrice } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { calculateExpiryProfit, canProfit, type CallPosition } from './callPosition';

export function describePayoff(position: CallPosition, format: NumberFormat): string {
  const strike = formatPrice(position.strike, format);
  const breakEven = formatPrice(position.breakEven, format);
  const profitAtStrike = formatMoney(calculateExpiryProfit(position, position.strike), format);
  const shape =
    position.strategy === 'long-call'
      ? `P/L is ${profitAtStrike} at or below the strike of ${strike}, and rises without limit above it.`
      : `P/L is capped at ${profitAtStrike} from the strike of ${strike}, where the stock alone keeps gaining, and falls with the stock below it.`;
  const conclusion = canProfit(position)
    ? `Break-even is ${breakEven}.`
    : 'No price gives a profit.';
  return `Payoff chart at expiry. ${shape} ${conclusion}`;
}
