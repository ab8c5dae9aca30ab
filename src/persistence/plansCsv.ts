// Writes trade plans as a CSV file for spreadsheets. Released columns keep their names and order.
import Papa from 'papaparse';

import { toCalendarDate } from '../domain/calendarDate';
import { Decimal, type Numeric } from '../domain/numbers/decimal';
import type { NumberFormat } from '../domain/numbers/numberFormat';
import { getPlanCurrency } from '../domain/plans/describeTrade';
import {
  calculateAverageExit,
  calculatePlannedReward,
  calculatePlannedRisk,
  getInitialStop,
} from '../domain/plans/planAmounts';
import { analyseTrade } from '../domain/plans/tradeAnalysis';
import { isClosedPlan, type TradePlan } from '../domain/plans/tradePlan';

type Cell = string | Numeric | boolean | null | undefined;

// Excel reads a file without this mark in a legacy encoding, which corrupts accents.
const BYTE_ORDER_MARK = '\uFEFF';
// Text that a spreadsheet would run as a formula, or alter as a number, such as the ticker 0700.
const INTERPRETED_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^(0\d+|\d+e\d+)$/i;

function getAnalysis(plan: TradePlan) {
  return isClosedPlan(plan) ? analyseTrade(plan) : null;
}

const COLUMNS: Record<string, (plan: TradePlan, format: NumberFormat) => Cell> = {
  Ticker: (plan) => plan.ticker,
  Instrument: (plan) => plan.instrument,
  Direction: (plan) => plan.direction,
  Status: (plan) => plan.status,
  Setup: (plan) => plan.setup,
  Currency: (plan, format) => getPlanCurrency(plan, format.currencySymbol),
  Shares: (plan) => plan.shares,
  Entry: (plan) => plan.entry,
  'Initial stop': getInitialStop,
  Stop: (plan) => plan.stop,
  Target: (plan) => plan.target,
  'Planned risk': (plan) => calculatePlannedRisk(plan)?.toDecimalPlaces(2),
  'Planned reward': (plan) => calculatePlannedReward(plan)?.toDecimalPlaces(2),
  'Created date': (plan) => toCalendarDate(new Date(plan.createdAt)),
  'Open date': (plan) => plan.opening?.date,
  'Exit date': (plan) => plan.exitDate,
  'Exit price': (plan) =>
    isClosedPlan(plan) ? calculateAverageExit(plan).toDecimalPlaces(8) : null,
  Fees: (plan) => (isClosedPlan(plan) ? plan.fees : null),
  'P/L': (plan) => getAnalysis(plan)?.profit.toDecimalPlaces(2),
  R: (plan) => getAnalysis(plan)?.rMultiple?.toDecimalPlaces(2),
  'Stop respected': (plan) => getAnalysis(plan)?.stopOverrunCost?.isZero(),
  'Target outcome': (plan) => getAnalysis(plan)?.targetOutcome,
  Multiplier: (plan) => plan.multiplier,
  Strike: (plan) => (plan.instrument === 'stock' ? null : plan.strike),
  'Premium sold': (plan) => (plan.instrument === 'covered-call' ? plan.premium : null),
  'Expiry date': (plan) => (plan.instrument === 'stock' ? null : plan.expiryDate),
  Notes: (plan) => plan.notes,
  Id: (plan) => plan.id,
};

// Papa's own `escapeFormulae` cannot tell the number -1,5 from text.
function formatCell(cell: Cell, format: NumberFormat): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  if (typeof cell === 'string') return INTERPRETED_TEXT.test(cell) ? `'${cell}` : cell;
  return new Decimal(cell).toFixed().replace('.', format.decimalSeparator);
}

export function serializePlansCsv(plans: readonly TradePlan[], format: NumberFormat): string {
  const rows = plans.map((plan) =>
    Object.values(COLUMNS).map((getCell) => formatCell(getCell(plan, format), format)),
  );
  const delimiter = format.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { delimiter });
}
