// Fields and checks that several calculators share.
import { checkStop, checkTarget, DIRECTION_OPTIONS, type Direction } from '../direction';
import { applyPercent, Decimal } from '../numbers/decimal';
import { PERCENTAGE, POSITIVE_COUNT, POSITIVE_MONEY, POSITIVE_PRICE } from '../numbers/numberRules';
import { defineNumberField, type ChoiceField, type TickerField } from './fields';

export const TICKER: TickerField = { kind: 'ticker' };

export const DIRECTION: ChoiceField<Direction> = {
  kind: 'choice',
  label: 'Direction',
  options: DIRECTION_OPTIONS,
  defaultValue: 'long',
};

export const ENTRY_PRICE = defineNumberField('Entry price', POSITIVE_PRICE, { quotePart: 'price' });
export const STOP_PRICE = defineNumberField('Stop price', POSITIVE_PRICE);
export const TARGET_PRICE = defineNumberField('Target price', POSITIVE_PRICE);
export const SHARES = defineNumberField('Shares', POSITIVE_COUNT);

export const ACCOUNT_SIZE = defineNumberField('Account size', POSITIVE_MONEY, {
  getPrefill: (settings) => settings.accountSize,
});

export const RISK_PERCENT = defineNumberField('Risk %', PERCENTAGE, {
  getPrefill: (settings) => settings.defaultRiskPct,
});

export const RISK_AMOUNT = defineNumberField('Risk amount', POSITIVE_MONEY, {
  getPrefill: ({ defaultRiskPct }, getNumber) => {
    const accountSize = getNumber('accountSize');
    if (!accountSize || !defaultRiskPct) return null;
    const riskAmount = applyPercent(accountSize, defaultRiskPct);
    return riskAmount.toDecimalPlaces(2, Decimal.ROUND_DOWN).toNumber() || null;
  },
});

export interface TradeLevels {
  direction: Direction;
  entry: Decimal | null;
  stop?: Decimal | null;
  target: Decimal | null;
}

export function checkTradeLevels({ direction, entry, stop, target }: TradeLevels) {
  return {
    stop: entry && stop && checkStop(direction, entry, stop),
    target: entry && target && checkTarget(direction, entry, target),
  };
}
