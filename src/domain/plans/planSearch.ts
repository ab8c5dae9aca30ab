// Ordering and searching the plan list, and the setup tags in use.
import { compareStrings, filterByWords, groupBy } from '../collections';
import { INSTRUMENT_LABELS, type TradePlan } from './tradePlan';

/** Orders by exit date and time of closing, then by time of opening, then by time of creation. */
export function compareOldestFirst(left: TradePlan, right: TradePlan): number {
  return (
    compareStrings(left.exitDate ?? '', right.exitDate ?? '') ||
    compareStrings(
      left.closedAt ?? left.openedAt ?? left.createdAt,
      right.closedAt ?? right.openedAt ?? right.createdAt,
    ) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the plans whose ticker, side, setup or notes contain every word of `query`. */
export function searchPlans(plans: TradePlan[], query: string): TradePlan[] {
  return filterByWords(plans, query, (plan) =>
    [plan.ticker, plan.direction, INSTRUMENT_LABELS[plan.instrument], plan.setup, plan.notes].join(
      ' ',
    ),
  );
}

/** Setup tags that differ only in case are the same setup. */
export function getSetupKey(setup: string): string {
  return setup.toLowerCase();
}

/** Returns each setup tag once, the most used first. */
export function listSetups(plans: readonly TradePlan[]): string[] {
  const setups = plans.map((plan) => plan.setup).filter(Boolean);
  return [...groupBy(setups, getSetupKey).values()]
    .sort((left, right) => right.length - left.length)
    .flatMap((spellings) => spellings.slice(0, 1));
}

const MAX_SUGGESTION_COUNT = 6;

/** Returns the setups that complete `text`. */
export function suggestSetups(setups: string[], text: string): string[] {
  return filterByWords(setups, text, (setup) => setup)
    .filter((setup) => getSetupKey(setup) !== getSetupKey(text.trim()))
    .slice(0, MAX_SUGGESTION_COUNT);
}
