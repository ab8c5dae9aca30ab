// One trade plan: its terms while it is planned or open, and its analysis once it is closed.
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { CloseTradeDialog } from '../components/plans/CloseTradeDialog';
import { PartialExitDialog } from '../components/plans/PartialExitDialog';
import type { PlanEditor } from '../components/plans/planEditor';
import { PlanTextField } from '../components/plans/PlanFields';
import { ExitHistory, RollHistory } from '../components/plans/PlanHistory';
import { PlanSummaryCard } from '../components/plans/PlanSummaryCard';
import { PlanTermsForm } from '../components/plans/PlanTermsForm';
import { PostTradeAnalysis } from '../components/plans/PostTradeAnalysis';
import { RollCallDialog } from '../components/plans/RollCallDialog';
import { describeExpiry, describeSide, getPlanTitle } from '../domain/plans/describeTrade';
import {
  countRemainingShares,
  isClosedPlan,
  isOpenPlan,
  STATUS_LABELS,
  type TradePlan,
} from '../domain/plans/tradePlan';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/storeHooks';
import { useAppNavigation, type RootStackParams } from '../hooks/useAppNavigation';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { Button, ButtonRow, IconButton } from '../primitives/Button';
import { DeleteDialog } from '../primitives/Dialog';
import { FormScrollView } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { commitPendingEdits } from '../primitives/pendingEdits';
import { Pill } from '../primitives/Pill';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { addDuplicatePlan, deletePlan } from '../store/planThunks';
import { selectPlan, selectSettings, selectSetups } from '../store/selectors';
import { showToast } from '../store/statusSlice';
import { NotFoundScreen } from './NotFoundScreen';

type DialogName = 'close' | 'partial-exit' | 'roll' | 'delete';

function PlanTitle({ editor: { plan, format } }: { editor: PlanEditor }) {
  return (
    <View className="shrink flex-row flex-wrap items-center justify-center gap-x-1.5 gap-y-0.5">
      <Text variant="mono-base" headingLevel={1} className="max-w-full">
        {getPlanTitle(plan)}
      </Text>
      <Pill label={describeSide(plan, format)} />
      <Pill label={STATUS_LABELS[plan.status]} isAccented={plan.status === 'open'} />
    </View>
  );
}

function PlanActions({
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

function DuplicateButton({ plan }: { plan: TradePlan }) {
  const dispatch = useAppDispatch();
  const { openPlan } = useAppNavigation();
  return (
    <Button
      label="Duplicate as new plan"
      onPress={() => openPlan(dispatch(addDuplicatePlan(plan)))}
    />
  );
}

function PlanDetail({ plan, onDelete }: { plan: TradePlan; onDelete(): void }) {
  const store = useAppStore();
  const { goBack } = useAppNavigation();
  const editor = usePlanEditor(plan);
  const { commission } = useAppSelector(selectSettings);
  // Read once, so that an edit costs the same however many plans there are.
  const [setups] = useState(() => selectSetups(store.getState()));
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const closeDialog = () => setDialogName(null);
  const expiry = describeExpiry(plan, editor.today, editor.format);
  const openEditor = isOpenPlan(plan) && { ...editor, plan };

  return (
    <Screen>
      <ScreenHeader
        title={<PlanTitle editor={editor} />}
        onBack={goBack}
        action={<IconButton icon="trash" label="Delete" onPress={() => setDialogName('delete')} />}
      />
      {/* The key scrolls back to the top, where the result is, when the trade closes. */}
      <FormScrollView
        key={String(isClosedPlan(plan))}
        footer={<PlanActions editor={editor} onOpenDialog={setDialogName} />}
      >
        {expiry && <Notice kind={expiry.isPast ? 'warning' : 'info'} message={expiry.text} />}
        <PlanSummaryCard plan={plan} format={editor.format} />
        {isClosedPlan(plan) ? (
          <PostTradeAnalysis plan={plan} format={editor.format} />
        ) : (
          <PlanTermsForm editor={editor} setups={setups} />
        )}
        <RollHistory editor={editor} />
        <ExitHistory editor={editor} />
        <PlanTextField
          editor={editor}
          label="Notes"
          content="paragraphs"
          storedText={plan.notes}
          createCommand={(notes) => ({ type: 'setNotes', notes })}
        />
        {plan.status !== 'closed' && <DuplicateButton plan={plan} />}
      </FormScrollView>

      {openEditor && dialogName === 'close' && (
        <CloseTradeDialog editor={openEditor} commission={commission} onClose={closeDialog} />
      )}
      {openEditor && dialogName === 'partial-exit' && (
        <PartialExitDialog editor={openEditor} onClose={closeDialog} />
      )}
      {openEditor && dialogName === 'roll' && (
        <RollCallDialog editor={openEditor} onClose={closeDialog} />
      )}
      {dialogName === 'delete' && (
        <DeleteDialog
          title="Delete this plan?"
          message="It leaves your plans and Review. This cannot be undone."
          onDelete={onDelete}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

export function PlanDetailScreen({ route }: { route: RouteProp<RootStackParams, 'PlanDetail'> }) {
  const { planId } = route.params;
  const dispatch = useAppDispatch();
  const { goBack } = useAppNavigation();
  const plan = useAppSelector((state) => selectPlan(state, planId));
  const [wasDeletedHere, setWasDeletedHere] = useState(false);

  const deleteAndLeave = () => {
    setWasDeletedHere(true);
    dispatch(deletePlan(planId));
    goBack();
  };

  // The screen stays mounted during the back transition, and must not flash "Not found".
  if (!plan) return wasDeletedHere ? null : <NotFoundScreen />;
  return <PlanDetail key={planId} plan={plan} onDelete={deleteAndLeave} />;
}
