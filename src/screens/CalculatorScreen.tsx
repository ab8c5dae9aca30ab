// The one screen that renders every calculator from its definition.
import type { RouteProp } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';

import { HelpDialog } from '../components/calculator/HelpDialog';
import { PinnedResult } from '../components/calculator/PinnedResult';
import { ResultsCard } from '../components/calculator/ResultsCard';
import { DeferredChart, DeferredDetails } from '../components/exhibits/DeferredExhibit';
import { findCalculator, type Calculator } from '../domain/calculators/calculatorList';
import type { SavedCalculation } from '../domain/savedCalculation';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation, type RootStackParams } from '../hooks/useAppNavigation';
import { useCalculator } from '../hooks/useCalculator';
import { Button, ButtonRow, IconButton } from '../primitives/Button';
import { LoadingIndicator } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { addPlan } from '../store/planThunks';
import { selectAreRecordsLoaded, selectCalculation } from '../store/selectors';
import { CalculatorForm } from './calculator/CalculatorForm';
import { SaveCalculationDialog } from './calculator/SaveCalculationDialog';
import { NotFoundScreen } from './NotFoundScreen';

const CalculatorHeader = memo(function CalculatorHeader({
  calculator,
}: {
  calculator: Calculator;
}) {
  const { goBack } = useAppNavigation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={calculator.title}
        onBack={goBack}
        action={<IconButton icon="info" label="Help" onPress={() => setIsHelpOpen(true)} />}
      />
      {isHelpOpen && <HelpDialog calculator={calculator} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
});

function CalculatorBody({
  calculator,
  reopened,
}: {
  calculator: Calculator;
  reopened?: SavedCalculation;
}) {
  const dispatch = useAppDispatch();
  const { openPlan } = useAppNavigation();
  const state = useCalculator(calculator, reopened);
  const { evaluation, context, resetValues } = state;
  const { outcome } = evaluation;

  const [savedId, setSavedId] = useState(reopened?.id);
  const saved = useAppSelector((rootState) => selectCalculation(rootState, savedId));
  const [isSaving, setIsSaving] = useState(false);
  const [isHeadlineVisible, setIsHeadlineVisible] = useState(true);
  const [resetCount, setResetCount] = useState(0);

  const openSaveDialog = useCallback(() => setIsSaving(true), []);
  const resetForm = useCallback(() => {
    resetValues();
    setSavedId(undefined);
    // Remounting the form clears its messages and abandons a price request.
    setResetCount((count) => count + 1);
  }, [resetValues]);
  const makePlan = () => {
    if (!outcome?.proposal) return;
    const origin = {
      currencySymbol: context.settings.currencySymbol,
      sourceCalcId: saved?.id ?? null,
    };
    openPlan(dispatch(addPlan(outcome.proposal, origin)));
  };

  const footer = (
    <ButtonRow>
      <Button label="Reset" onPress={resetForm} className="grow" />
      <Button
        label="Save"
        variant={calculator.makesPlan ? 'secondary' : 'primary'}
        isDisabled={!outcome}
        onPress={openSaveDialog}
        className={calculator.makesPlan ? 'grow' : 'grow-[8]'}
      />
      {calculator.makesPlan && (
        <Button
          label="Make trade plan"
          variant="primary"
          isDisabled={!outcome?.proposal}
          onPress={makePlan}
          className="grow-[8]"
        />
      )}
    </ButtonRow>
  );
  const exhibitProps = { exhibit: outcome?.exhibit, format: context.format };

  return (
    <>
      <FormScrollView
        footer={footer}
        pinnedContent={!isHeadlineVisible && <PinnedResult evaluation={evaluation} />}
      >
        {reopened && saved && (
          <Text variant="strong" color="soft">
            {saved.name}
          </Text>
        )}
        {state.hasOutdatedSettings && (
          <Notice
            kind="info"
            message="This uses the settings it was saved with."
            action={{ label: 'Use current settings', onPress: state.applyCurrentSettings }}
          />
        )}
        <CalculatorForm key={resetCount} state={state} />
        <ResultsCard
          evaluation={evaluation}
          chart={<DeferredChart {...exhibitProps} />}
          onHeadlineVisibilityChange={setIsHeadlineVisible}
        />
        <DeferredDetails {...exhibitProps} />
        <Text variant="caption" color="faint" className="px-1">
          {calculator.footnote}
        </Text>
      </FormScrollView>
      {isSaving && (
        <SaveCalculationDialog
          state={state}
          existing={saved}
          onSaved={setSavedId}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}

export function CalculatorScreen({ route }: { route: RouteProp<RootStackParams, 'Calculator'> }) {
  const { calculatorId, saved: savedId } = route.params;
  const calculator = findCalculator(calculatorId);
  const reopened = useAppSelector((state) => selectCalculation(state, savedId));
  const isLoading = useAppSelector(
    (state) => savedId !== undefined && !selectAreRecordsLoaded(state),
  );

  if (isLoading) return <LoadingIndicator />;
  if (!calculator || (savedId !== undefined && reopened?.calculator !== calculator.id))
    return <NotFoundScreen />;
  return (
    <Screen key={`${calculatorId}/${savedId}`}>
      <CalculatorHeader calculator={calculator} />
      <CalculatorBody calculator={calculator} reopened={reopened} />
    </Screen>
  );
}
