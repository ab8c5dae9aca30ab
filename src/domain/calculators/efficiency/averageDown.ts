// Average Down: new average = Σ(shares × price) ÷ Σ shares, over up to ten lots.
import { sumDecimals } from '../../numbers/decimal';
import { formatCount, formatMoney, formatPrice } from '../../numbers/formatNumber';
import { POSITIVE_COUNT, POSITIVE_PRICE } from '../../numbers/numberRules';
import { defineCalculator } from '../definition';
import {
  defineNumberField,
  makeOptional,
  type NumberField,
  type PartialInputs,
  type RowCountField,
} from '../fields';

const MAX_LOT_COUNT = 10;

type LotFields = Record<`lot${string}`, NumberField<true>>;

const LOT_KEYS = Array.from({ length: MAX_LOT_COUNT }, (_, index) => ({
  sharesKey: `lot${index + 1}Shares` as const,
  priceKey: `lot${index + 1}Price` as const,
}));

const LOT_FIELDS: LotFields = Object.fromEntries(
  LOT_KEYS.flatMap(({ sharesKey, priceKey }, rowIndex) => [
    [
      sharesKey,
      makeOptional(defineNumberField(`Lot ${rowIndex + 1} shares`, POSITIVE_COUNT, { rowIndex })),
    ],
    [
      priceKey,
      makeOptional(defineNumberField(`Lot ${rowIndex + 1} price`, POSITIVE_PRICE, { rowIndex })),
    ],
  ]),
);

const FIELDS: LotFields & Record<'rowCount', RowCountField> = {
  ...LOT_FIELDS,
  rowCount: { kind: 'row-count', rowName: 'lot', min: 2, max: MAX_LOT_COUNT },
};

function listLots(inputs: PartialInputs<LotFields>) {
  return LOT_KEYS.map((keys) => ({
    ...keys,
    shares: inputs[keys.sharesKey],
    price: inputs[keys.priceKey],
  }));
}

export const averageDown = defineCalculator({
  id: 'average-down',
  title: 'Average Down',
  summary: 'Your cost after adding shares',
  group: 'Efficiency',
  icon: 'layers',
  keywords: 'lots basis dca scale in up',
  fields: FIELDS,
  usedSettings: [],
  resultLabels: ['New average', 'Total shares', 'Total cost'],
  makesPlan: false,
  footnote: 'Blank lots are skipped. Commissions are not included.',
  help: {
    formula: 'New average = Σ(shares × price) ÷ Σ shares',
    reading: 'New average is the price at which the whole position breaks even.',
    limits:
      'A lower average is not a lower risk: every lot adds to what you lose if the stock keeps falling.',
  },
  check: (inputs) =>
    Object.fromEntries(
      listLots(inputs).flatMap(({ sharesKey, priceKey, shares, price }) => [
        [sharesKey, price && !shares && 'Enter this lot’s shares too.'],
        [priceKey, shares && !price && 'Enter this lot’s price too.'],
      ]),
    ),
  calculate(inputs, { format }) {
    const lots = listLots(inputs).flatMap(({ shares, price }) =>
      shares && price ? { shares, price } : [],
    );
    if (lots.length === 0) return null;

    const totalShares = sumDecimals(lots.map((lot) => lot.shares));
    const totalCost = sumDecimals(lots.map((lot) => lot.shares.times(lot.price)));
    return {
      results: [
        {
          label: 'New average',
          text: formatPrice(totalCost.div(totalShares), format, { hasSymbol: true }),
        },
        { label: 'Total shares', text: formatCount(totalShares, format) },
        { label: 'Total cost', text: formatMoney(totalCost, format) },
      ],
    };
  },
});
