// The fields and derived terms that the two option calculators share.
import type { Decimal } from '../../numbers/decimal';
import {
  PERCENTAGE,
  POSITIVE_COUNT,
  POSITIVE_PRICE,
  type NumberRule,
} from '../../numbers/numberRules';
import type { MarketTerms } from '../../options/callPosition';
import { defineNumberField, makeOptional, type CalculatorSettings, type Inputs } from '../fields';

const MAX_DAYS_TO_EXPIRY = 3650;
const SECTION = { section: 'Before expiry' };

const DAY_COUNT: NumberRule = {
  unit: 'count',
  isInRange: (value) => value.isInteger() && value.gte(0) && value.lte(MAX_DAYS_TO_EXPIRY),
  rangeMessage: `Must be a whole number from 0 to ${MAX_DAYS_TO_EXPIRY}.`,
};

export const STOCK_PRICE = defineNumberField('Stock price', POSITIVE_PRICE, { quotePart: 'price' });

export const CALL_FIELDS = {
  strike: defineNumberField('Strike price', POSITIVE_PRICE),
  premium: defineNumberField('Premium', POSITIVE_PRICE, { getSuffix: () => 'per share' }),
  contracts: defineNumberField('Contracts', POSITIVE_COUNT, {
    getPrefill: () => 1,
    getSuffix: (settings) => `× ${settings.contractMultiplier}`,
  }),
};

export const MARKET_FIELDS = {
  daysToExpiry: makeOptional(defineNumberField('Days to expiry', DAY_COUNT, SECTION)),
  interestRate: makeOptional(defineNumberField('Interest rate', PERCENTAGE, SECTION)),
  dividendYield: makeOptional(defineNumberField('Dividend yield', PERCENTAGE, SECTION)),
};

export const OPTION_FOOTNOTE =
  'Results are at expiry, before commissions. Figures before expiry are model estimates (Black-Scholes-Merton, risk-neutral odds) that ignore early assignment and changes in volatility.';

function toFraction(percent: Decimal | null): number {
  return percent?.div(100).toNumber() ?? 0;
}

export function deriveCallTerms(
  inputs: Inputs<typeof CALL_FIELDS & typeof MARKET_FIELDS> & { ticker: string },
  { contractMultiplier }: CalculatorSettings,
) {
  const shares = inputs.contracts.times(contractMultiplier);
  const daysToExpiry = inputs.daysToExpiry?.toNumber() ?? null;
  const market: MarketTerms | null =
    daysToExpiry === null
      ? null
      : {
          daysToExpiry,
          interestRate: toFraction(inputs.interestRate),
          dividendYield: toFraction(inputs.dividendYield),
        };
  const prices = { strike: inputs.strike.toNumber(), premium: inputs.premium.toNumber() };
  return {
    shares,
    market,
    positionTerms: { ...prices, shares: shares.toNumber() },
    proposalTerms: {
      ...prices,
      ticker: inputs.ticker,
      contracts: inputs.contracts.toNumber(),
      multiplier: contractMultiplier,
      daysToExpiry,
    },
  };
}
