// The buttons that move a plan to its next status, or copy it.
import type { PlanEditor } from '../../components/plans/planEditor';
import { countRemainingShares, type TradePlan } from '../../domain/plans/tradePlan';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, ButtonRow } from '../../primitives/Button';
import { commitPendingEdits } from '../../primitives/pendingEdits';
import { addDuplicatePlan } from '../../store/planThunks';
import { showToast } from '../../store/statusSlice';

export type DialogName = 'close' | 'partial-exit' | 'roll' | 'initial-stop' | 'delete';

export function PlanActions({
  editor,
  onOpenDialog,
}: {
  editor: PlanEditor;
  onOpenDialog(name: DialogName): void;
}) {
  const { plan, runCommand } = editor;
  const dispatch = useAppDispatch();

  // An action must not use the stored value of a field that shows another one.
  const requireValidFields = (action: () => void) => () => {
    if (commitPendingEdits()) action();
    else dispatch(showToast('Correct the marked field first'));
  };
  const renderDialogButton = (name: DialogName, label: string, variant?: 'primary') => (
    <Button
      label={label}
      variant={variant}
      onPress={requireValidFields(() => onOpenDialog(name))}
      className="grow"
    />
  );

  switch (plan.status) {
    case 'planned':
      return (
        <Button
          variant="primary"
          label="Mark open"
          onPress={requireValidFields(() => runCommand({ type: 'markOpen' }))}
        />
      );
    case 'open':
      return (
        <ButtonRow>
          {countRemainingShares(plan) > plan.multiplier &&
            renderDialogButton('partial-exit', 'Partial exit')}
          {plan.instrument === 'covered-call' && renderDialogButton('roll', 'Roll call')}
          {renderDialogButton('close', 'Close trade', 'primary')}
        </ButtonRow>
      );
    case 'closed':
      return <DuplicateButton plan={plan} />;
  }
}

export function DuplicateButton({ plan }: { plan: TradePlan }) {
  const dispatch = useAppDispatch();
  const { openPlan } = useAppNavigation();
  return (
    <Button
      label="Duplicate as new plan"
      onPress={() => openPlan(dispatch(addDuplicatePlan(plan)))}
    />
  );
}
