// The one screen that renders every calculator from its definition.
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { HelpDialog } from '../components/calculator/HelpDialog';
import { PinnedResult } from '../components/calculator/PinnedResult';
import { ResultsCard } from '../components/calculator/ResultsCard';
import { DeferredChart, DeferredDetails } from '../components/visualizations/DeferredVisualization';
import { findCalculator, type Calculator } from '../domain/calculators/calculatorList';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation, type RootStackParams } from '../hooks/useAppNavigation';
import { ButtonRow, IconButton } from '../primitives/Button';
import { LoadingIndicator } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { selectAreRecordsLoaded, selectCalculation } from '../store/selectors';
import { CalculatorActions } from './calculator/CalculatorActions';
import { CalculatorForm } from './calculator/CalculatorForm';
import { CalculatorProvider, useCalculatorState } from './calculator/CalculatorProvider';
import { SaveCalculationDialog } from './calculator/SaveCalculationDialog';
import { NotFoundScreen } from './NotFoundScreen';

function FormAndResults({
  onHeadlineVisibilityChange,
}: {
  onHeadlineVisibilityChange(isVisible: boolean): void;
}) {
  const state = useCalculatorState();
  const { evaluation, context, isReopened, saved } = state;
  const visualizationProps = {
    visualization: evaluation.outcome?.visualization,
    format: context.format,
  };
  return (
    <>
      {isReopened && saved && (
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
      {/* Remounting on Reset clears the form's messages and abandons a price request. */}
      <CalculatorForm key={state.resetCount} state={state} />
      <ResultsCard
        evaluation={evaluation}
        chart={<DeferredChart {...visualizationProps} />}
        onHeadlineVisibilityChange={onHeadlineVisibilityChange}
      />
      <DeferredDetails {...visualizationProps} />
    </>
  );
}

function PinnedHeadline() {
  return <PinnedResult evaluation={useCalculatorState().evaluation} />;
}

function CalculatorLayout({ calculator }: { calculator: Calculator }) {
  const { goBack } = useAppNavigation();
  const [dialogName, setDialogName] = useState<'help' | 'save' | null>(null);
  const [isHeadlineVisible, setIsHeadlineVisible] = useState(true);
  const closeDialog = () => setDialogName(null);

  return (
    <Screen>
      <ScreenHeader
        title={calculator.title}
        onBack={goBack}
        action={<IconButton icon="info" label="Help" onPress={() => setDialogName('help')} />}
      />
      <FormScrollView
        pinnedContent={!isHeadlineVisible && <PinnedHeadline />}
        footer={
          <ButtonRow>
            <CalculatorActions onSave={() => setDialogName('save')} />
          </ButtonRow>
        }
      >
        <FormAndResults onHeadlineVisibilityChange={setIsHeadlineVisible} />
        <Text variant="caption" color="faint" className="px-1">
          {calculator.footnote}
        </Text>
      </FormScrollView>
      {dialogName === 'help' && <HelpDialog calculator={calculator} onClose={closeDialog} />}
      {dialogName === 'save' && <SaveCalculationDialog onClose={closeDialog} />}
    </Screen>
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
    <CalculatorProvider
      key={`${calculatorId}/${savedId}`}
      calculator={calculator}
      reopened={reopened}
    >
      <CalculatorLayout calculator={calculator} />
    </CalculatorProvider>
  );
}
