// Every calculator, in the order of Home. Search, help and links derive from this list.
import type { CalculatorDefinition } from './definition';
import { averageDown } from './efficiency/averageDown';
import { compounding } from './efficiency/compounding';
import { expectancy } from './efficiency/expectancy';
import { profitLoss } from './efficiency/profitLoss';
import { riskReward } from './efficiency/riskReward';
import type { Fields } from './fields';
import { coveredCall } from './options/coveredCall';
import { longCall } from './options/longCall';
import { atrStop } from './sizing/atrStop';
import { fixedDollar } from './sizing/fixedDollar';
import { fixedDollarRisk } from './sizing/fixedDollarRisk';
import { fixedFractional } from './sizing/fixedFractional';
import { fixedShares } from './sizing/fixedShares';
import { kelly } from './sizing/kelly';
import { portfolioPercentage } from './sizing/portfolioPercentage';

export const CALCULATORS = [
  fixedShares,
  fixedDollar,
  fixedDollarRisk,
  portfolioPercentage,
  fixedFractional,
  atrStop,
  kelly,
  coveredCall,
  longCall,
  riskReward,
  profitLoss,
  expectancy,
  averageDown,
  compounding,
];

export type CalculatorId = (typeof CALCULATORS)[number]['id'];
export type Calculator = CalculatorDefinition<Fields, CalculatorId>;

export function findCalculator(id: string): Calculator | undefined {
  return CALCULATORS.find((calculator) => calculator.id === id);
}
