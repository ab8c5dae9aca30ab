// Risk/Reward: ratio = |target − entry| ÷ |entry − stop|.
import { calculateGain } from '../../direction';
import { calculatePercent } from '../../numbers/decimal';
import { formatPercent, formatPrice, formatRatio } from '../../numbers/formatNumber';
import { listPriceLevels } from '../../priceLevels';
import {
  checkTradeLevels,
  DIRECTION,
  ENTRY_PRICE,
  STOP_PRICE,
  TARGET_PRICE,
  TICKER,
} from '../commonFields';
import { defineCalculator } from '../definition';

export const riskReward = defineCalculator({
  id: 'risk-reward',
  title: 'Risk/Reward',
  summary: 'Is the target worth the stop?',
  group: 'Efficiency',
  icon: 'scale',
  keywords: 'ratio rr r:r break-even breakeven win rate',
  fields: {
    ticker: TICKER,
    direction: DIRECTION,
    entry: ENTRY_PRICE,
    stop: STOP_PRICE,
    target: TARGET_PRICE,
  },
  usedSettings: [],
  resultLabels: ['Risk/reward', 'Break-even win rate'],
  makesPlan: false,
  footnote: 'Assumes that every trade ends at its stop or its target, before fees.',
  help: {
    formula: 'Ratio = |target − entry| ÷ |entry − stop|\nBreak-even win rate = 1 ÷ (1 + ratio)',
    reading:
      '1:3 means that you stand to make three for each one that you risk. Trades like this make money only if you win more often than the break-even win rate.',
    limits:
      'It cannot tell you how likely the target is. A distant target improves the ratio and is reached less often.',
  },
  check: checkTradeLevels,
  calculate(inputs, { format }) {
    const { direction, entry, stop, target } = inputs;
    const risk = calculateGain(direction, stop, entry);
    const reward = calculateGain(direction, entry, target);
    return {
      results: [
        { label: 'Risk/reward', text: formatRatio(reward.div(risk), format) },
        {
          label: 'Break-even win rate',
          text: formatPercent(calculatePercent(risk, risk.plus(reward)), format),
        },
        {
          label: 'Risk per share',
          text: formatPrice(risk, format, { hasSymbol: true }),
          tone: 'loss',
        },
        {
          label: 'Reward per share',
          text: formatPrice(reward, format, { hasSymbol: true }),
          tone: 'gain',
        },
      ],
      levels: listPriceLevels(inputs, format),
    };
  },
});
