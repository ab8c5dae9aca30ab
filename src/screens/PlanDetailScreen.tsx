// One trade plan: its terms while it is planned or open, and its analysis once it is closed.
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { CloseTradeDialog } from '../components/plans/CloseTradeDialog';
import { InitialStopDialog } from '../components/plans/InitialStopDialog';
import { PartialExitDialog } from '../components/plans/PartialExitDialog';
import type { PlanEditor } from '../components/plans/planEditor';
import { PlanTextField } from '../components/plans/PlanFields';
import { ExitHistory, RollHistory } from '../components/plans/PlanHistory';
import { PlanSummaryCard } from '../components/plans/PlanSummaryCard';
import { PlanTermsForm } from '../components/plans/PlanTermsForm';
import { PostTradeAnalysis } from '../components/plans/PostTradeAnalysis';
import { RollCallDialog } from '../components/plans/RollCallDialog';
import { describeExpiry, describeSide, getPlanTitle } from '../domain/plans/describeTrade';
import { isClosedPlan, isOpenPlan, STATUS_LABELS, type TradePlan } from '../domain/plans/tradePlan';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/storeHooks';
import { useAppNavigation, type RootStackParams } from '../hooks/useAppNavigation';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { IconButton } from '../primitives/Button';
import { DeleteDialog } from '../primitives/Dialog';
import { FormScrollView } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { Pill } from '../primitives/Pill';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { deletePlan } from '../store/planThunks';
import { selectPlan, selectSettings, selectSetups } from '../store/selectors';
import { NotFoundScreen } from './NotFoundScreen';
import { DuplicateButton, PlanActions, type DialogName } from './plan/PlanActions';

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

function PlanDetail({ plan, onDelete }: { plan: TradePlan; onDelete(): void }) {
  const store = useAppStore();
  const { goBack } = useAppNavigation();
  const editor = usePlanEditor(plan);
  const { commission } = useAppSelector(selectSettings);
  // Read once, so that an edit costs the same however many plans there are.
  const [setups] = useState(() => selectSetups(store.getState()));
  const [dialog, setDialog] = useState<{ name: DialogName; fill?: number } | null>(null);
  // One press can both commit a fill that needs a stop and ask for a dialog. The fill comes first.
  const openDialog = (name: DialogName, fill?: number) =>
    setDialog((current) => current ?? { name, fill });
  const closeDialog = () => setDialog(null);
  const expiry = describeExpiry(plan, editor.today, editor.format);
  const openEditor = isOpenPlan(plan) && { ...editor, plan };

  return (
    <Screen>
      <ScreenHeader
        title={<PlanTitle editor={editor} />}
        onBack={goBack}
        action={<IconButton icon="trash" label="Delete" onPress={() => openDialog('delete')} />}
      />
      {/* The key scrolls back to the top, where the result is, when the trade closes. */}
      <FormScrollView
        key={String(isClosedPlan(plan))}
        footer={<PlanActions editor={editor} onOpenDialog={openDialog} />}
      >
        {expiry && <Notice kind={expiry.isPast ? 'warning' : 'info'} message={expiry.text} />}
        <PlanSummaryCard plan={plan} format={editor.format} />
        {isClosedPlan(plan) ? (
          <PostTradeAnalysis plan={plan} format={editor.format} />
        ) : (
          <PlanTermsForm
            editor={editor}
            setups={setups}
            onRequestStop={(fill) => openDialog('initial-stop', fill)}
          />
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

      {openEditor && dialog?.name === 'close' && (
        <CloseTradeDialog editor={openEditor} commission={commission} onClose={closeDialog} />
      )}
      {openEditor && dialog?.name === 'partial-exit' && (
        <PartialExitDialog editor={openEditor} onClose={closeDialog} />
      )}
      {openEditor && dialog?.name === 'roll' && (
        <RollCallDialog editor={openEditor} onClose={closeDialog} />
      )}
      {openEditor && dialog?.name === 'initial-stop' && (
        <InitialStopDialog editor={openEditor} fill={dialog.fill} onClose={closeDialog} />
      )}
      {dialog?.name === 'delete' && (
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
