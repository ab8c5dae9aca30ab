// Expectancy: E = W × average win − (1 − W) × average loss.
import { describeProfit, describeRMultiple } from '../../figure';
import { applyPercent, Decimal } from '../../numbers/decimal';
import { NON_NEGATIVE_MONEY, PERCENTAGE } from '../../numbers/numberRules';
import { defineCalculator } from '../definition';
import { defineNumberField } from '../fields';

export const expectancy = defineCalculator({
  id: 'expectancy',
  title: 'Expectancy',
  summary: 'What your average trade earns',
  group: 'Efficiency',
  icon: 'dices',
  keywords: 'expected value edge win rate record',
  fields: {
    record: { kind: 'record', unit: 'money' },
    winRate: defineNumberField('Win rate', PERCENTAGE, { clearsKey: 'record' }),
    averageWin: defineNumberField('Average win', NON_NEGATIVE_MONEY, { clearsKey: 'record' }),
    averageLoss: defineNumberField('Average loss', NON_NEGATIVE_MONEY, { clearsKey: 'record' }),
  },
  usedSettings: [],
  resultLabels: ['Expectancy', 'Expectancy in R'],
  makesPlan: false,
  footnote: 'Enter the average loss without a minus sign. Here 1R is one average loss.',
  help: {
    formula: 'E = W × average win − (1 − W) × average loss\nE in R = E ÷ average loss',
    reading:
      'Expectancy is the average result of one trade over many. Above zero the method makes money; below zero, no position size saves it.',
    limits:
      'It says nothing about the next trade or about losing streaks, and a few trades can give a misleading figure.',
  },
  calculate({ winRate, averageWin, averageLoss }, { format }) {
    const lossRate = Decimal.sub(100, winRate);
    const perTrade = applyPercent(averageWin, winRate).minus(applyPercent(averageLoss, lossRate));
    const inR = averageLoss.isZero() ? null : perTrade.div(averageLoss);
    return {
      results: [
        describeProfit('Expectancy', perTrade, format),
        describeRMultiple('Expectancy in R', inR, format),
      ],
    };
  },
});
