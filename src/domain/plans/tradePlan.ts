// The stored form of a trade plan.
import * as v from 'valibot';

import { isCalendarDate } from '../calendarDate';
import { DIRECTIONS } from '../direction';
import { MAX_INPUT_VALUE } from '../numbers/parseNumber';
import { createTextSchema, idSchema, timestampSchema } from '../recordSchemas';

const dateSchema = v.pipe(v.string(), v.check(isCalendarDate));
const nonNegativeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_INPUT_VALUE));
const priceSchema = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_INPUT_VALUE));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const derivedAmountSchema = v.nullable(v.pipe(v.number(), v.finite()));

export const PLAN_STATUSES = ['planned', 'open', 'closed'] as const;

/** What the plan said when it was marked open, and how its stop has moved since. */
const openingSchema = v.object({
  date: dateSchema,
  entry: priceSchema,
  shares: countSchema,
  target: v.nullable(priceSchema),
  reward: derivedAmountSchema,
  initialStop: v.nullable(priceSchema),
  /** The farthest stop set beyond `initialStop`. */
  widestStop: v.nullable(priceSchema),
});

const exitSchema = v.object({
  shares: countSchema,
  /** As typed: a covered call's cap at the strike is applied on reading. */
  price: nonNegativeSchema,
  date: dateSchema,
  /** Covered calls only: the price paid to close the call. Absent if it was held to expiry. */
  buybackPrice: v.optional(nonNegativeSchema),
  /** Covered calls only: the number of rolls before this exit. */
  rollCount: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

const commonEntries = {
  id: idSchema,
  ticker: createTextSchema('ticker'),
  status: v.picklist(PLAN_STATUSES),
  entry: priceSchema,
  stop: v.nullable(priceSchema),
  target: v.nullable(priceSchema),
  shares: countSchema,
  // The next three are copies for readers of the file. Screens derive them again, exactly.
  plannedRisk: derivedAmountSchema,
  plannedReward: derivedAmountSchema,
  exitPrice: derivedAmountSchema,
  exitDate: v.nullable(dateSchema),
  /** For the whole trade. */
  fees: nonNegativeSchema,
  notes: createTextSchema('notes'),
  setup: createTextSchema('setup'),
  /** Empty if no symbol was set when the plan was made. */
  currencySymbol: createTextSchema('currencySymbol'),
  /** Shares per contract; 1 for stock. */
  multiplier: countSchema,
  opening: v.nullable(openingSchema),
  exits: v.array(exitSchema),
  sourceCalcId: v.nullable(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  openedAt: v.nullable(timestampSchema),
  closedAt: v.nullable(timestampSchema),
};

const callEntries = { strike: priceSchema, expiryDate: v.nullable(dateSchema) };
const optionEntries = { ...commonEntries, ...callEntries, direction: v.literal('long') };

const planShapeSchema = v.variant('instrument', [
  v.object({ ...commonEntries, instrument: v.literal('stock'), direction: v.picklist(DIRECTIONS) }),
  v.object({ ...optionEntries, instrument: v.literal('long-call') }),
  v.object({
    ...optionEntries,
    instrument: v.literal('covered-call'),
    /** Per share, for the current call. */
    premium: priceSchema,
    /** Earlier calls, oldest first. */
    rolledCalls: v.array(
      v.object({ ...callEntries, premium: priceSchema, buybackPrice: nonNegativeSchema }),
    ),
  }),
]);

export type TradePlan = v.InferOutput<typeof planShapeSchema>;
export type PlanStatus = TradePlan['status'];
export type Instrument = TradePlan['instrument'];
export type Exit = v.InferOutput<typeof exitSchema>;
export type CoveredCallPlan = Extract<TradePlan, { instrument: 'covered-call' }>;

type Opening = v.InferOutput<typeof openingSchema>;
export type OpenPlan = TradePlan & { status: 'open'; opening: Opening };
export type ClosedPlan = TradePlan & {
  status: 'closed';
  opening: Opening;
  exitDate: string;
  closedAt: string;
};

export const STATUS_LABELS: Record<PlanStatus, string> = {
  planned: 'Planned',
  open: 'Open',
  closed: 'Closed',
};

export const INSTRUMENT_LABELS: Record<Instrument, string> = {
  stock: 'Stock',
  'long-call': 'Long call',
  'covered-call': 'Covered call',
};

export function isOpenPlan(plan: TradePlan): plan is OpenPlan {
  return plan.status === 'open' && plan.opening !== null;
}

export function isClosedPlan(plan: TradePlan): plan is ClosedPlan {
  return plan.status === 'closed' && Boolean(plan.opening && plan.exitDate && plan.closedAt);
}

export function countRemainingShares(plan: TradePlan): number {
  return plan.exits.reduce((remaining, exit) => remaining - exit.shares, plan.shares);
}

function isStatusConsistent(plan: TradePlan): boolean {
  if (isClosedPlan(plan)) return countRemainingShares(plan) === 0;
  if (isOpenPlan(plan)) return countRemainingShares(plan) > 0;
  return plan.status === 'planned' && plan.opening === null && plan.exits.length === 0;
}

export const tradePlanSchema = v.pipe(planShapeSchema, v.check(isStatusConsistent));
