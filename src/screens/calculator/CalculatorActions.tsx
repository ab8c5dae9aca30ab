// Reset, Save and Make trade plan.
import { use } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../../primitives/Button';
import { IsScreenFocusedContext } from '../../primitives/Screen';
import { addPlan } from '../../store/planThunks';
import { useCalculatorState } from './CalculatorProvider';

export function CalculatorActions({ onSave }: { onSave(): void }) {
  const dispatch = useAppDispatch();
  const { openPlan } = useAppNavigation();
  const { calculator, evaluation, context, saved, resetValues } = useCalculatorState();
  const isScreenFocused = use(IsScreenFocusedContext);
  const { makesPlan } = calculator;
  const proposal = evaluation.outcome?.proposal;

  const makePlan = useLatestCallback(() => {
    const origin = {
      currencySymbol: context.settings.currencySymbol,
      sourceCalcId: saved?.id ?? null,
    };
    // The second tap of a double tap arrives while the new plan is sliding in.
    if (proposal && isScreenFocused) openPlan(dispatch(addPlan(proposal, origin)));
  });

  return (
    <>
      <Button label="Reset" onPress={resetValues} className="grow" />
      <Button
        label="Save"
        variant={makesPlan ? 'secondary' : 'primary'}
        isDisabled={!evaluation.outcome}
        onPress={onSave}
        className={makesPlan ? 'grow' : 'grow-[8]'}
      />
      {makesPlan && (
        <Button
          label="Make trade plan"
          variant="primary"
          isDisabled={!proposal}
          onPress={makePlan}
          className="grow-[8]"
        />
      )}
    </>
  );
}
