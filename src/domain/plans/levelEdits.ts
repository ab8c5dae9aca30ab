// Edits to the direction, entry, stop and target of a plan that is not closed.
import { calculateGain, checkStop, checkTarget, type Direction } from '../direction';
import { Decimal } from '../numbers/decimal';
import { MAX_INPUT_VALUE } from '../numbers/parseNumber';
import { acceptChange, acceptUnless, rejectChange, type PlanResult } from './planResult';
import { isOpenPlan, type OpenPlan, type TradePlan } from './tradePlan';

/** Mirrors the stop and target around the entry, so that they stay on their proper sides. */
export function setDirection(plan: TradePlan, direction: Direction): PlanResult {
  if (plan.status !== 'planned' || plan.instrument !== 'stock') {
    return rejectChange('direction', 'The direction of this plan is fixed.');
  }
  if (direction === plan.direction) return acceptChange(plan);

  const mirrorPrice = (price: number | null) => {
    if (price === null) return null;
    const mirrored = Decimal.mul(plan.entry, 2).minus(price).toNumber();
    return mirrored > 0 && mirrored <= MAX_INPUT_VALUE ? mirrored : null;
  };
  const [stop, target] = [mirrorPrice(plan.stop), mirrorPrice(plan.target)];
  return acceptChange({ ...plan, direction, stop, target });
}

function setFill(plan: OpenPlan, entry: number, newStop: number | undefined): PlanResult {
  if (newStop !== undefined) {
    const opening = { ...plan.opening, initialStop: newStop, widestStop: null };
    return acceptUnless(
      { newStop: checkStop(plan.direction, entry, newStop) },
      { ...plan, entry, stop: newStop, opening },
    );
  }
  const { initialStop } = plan.opening;
  const isPastStop = initialStop !== null && checkStop(plan.direction, entry, initialStop);
  return acceptUnless(
    { newStop: isPastStop && 'This fill is at or past the initial stop, so it needs a new stop.' },
    { ...plan, entry },
  );
}

/** A rejection on the field `newStop` means that the fill is acceptable with a new stop. */
export function setEntry(plan: TradePlan, entry: number, newStop?: number): PlanResult {
  const isCovered = plan.instrument === 'covered-call';
  if (isCovered && entry <= (plan.rolledCalls[0] ?? plan).premium) {
    return rejectChange('entry', 'Must be above the premium per share.');
  }
  if (isOpenPlan(plan)) return setFill(plan, entry, newStop);

  const { direction, stop, target } = plan;
  const stopMessage = stop !== null && checkStop(direction, entry, stop);
  const targetMessage = target !== null && !isCovered && checkTarget(direction, entry, target);
  return acceptUnless({ entry: stopMessage || targetMessage }, { ...plan, entry });
}

function moveStop(plan: OpenPlan, stop: number): TradePlan {
  const { direction, entry, opening } = plan;
  if (opening.initialStop === null) {
    const initialStop = checkStop(direction, entry, stop) ? null : stop;
    return { ...plan, stop, opening: { ...opening, initialStop } };
  }
  const isWidest = calculateGain(direction, opening.widestStop ?? opening.initialStop, stop).lt(0);
  return { ...plan, stop, opening: isWidest ? { ...opening, widestStop: stop } : opening };
}

export function setStop(plan: TradePlan, stop: number | null): PlanResult {
  if (stop === null) return acceptChange({ ...plan, stop });
  if (isOpenPlan(plan)) return acceptChange(moveStop(plan, stop));
  return acceptUnless({ stop: checkStop(plan.direction, plan.entry, stop) }, { ...plan, stop });
}

export function correctInitialStop(plan: OpenPlan, initialStop: number): PlanResult {
  const { direction, entry, opening } = plan;
  // A stop that never moved has the same mistake, so it is corrected too.
  const stop = plan.stop === opening.initialStop ? initialStop : plan.stop;
  const widestStop =
    [opening.widestStop, stop].find(
      (price) => price !== null && calculateGain(direction, initialStop, price).lt(0),
    ) ?? null;
  return acceptUnless(
    { initialStop: checkStop(direction, entry, initialStop) },
    { ...plan, stop, opening: { ...opening, initialStop, widestStop } },
  );
}

export function setTarget(plan: TradePlan, target: number | null): PlanResult {
  if (plan.instrument === 'covered-call') {
    return rejectChange('target', 'The target of a covered call is its strike.');
  }
  const message = target !== null && checkTarget(plan.direction, plan.entry, target);
  return acceptUnless({ target: message }, { ...plan, target });
}
