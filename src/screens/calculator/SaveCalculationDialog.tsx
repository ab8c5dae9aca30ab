// Saves a calculation under a name, or updates the one that it was saved as before.
import { NameDialog } from '../../components/NameDialog';
import { getFieldState } from '../../domain/calculators/evaluate';
import { createSavedInputs } from '../../domain/calculators/savedInputs';
import { formatDate } from '../../domain/calendarDate';
import { MAX_TEXT_LENGTHS } from '../../domain/recordSchemas';
import type { SavedCalculation } from '../../domain/savedCalculation';
import { useAppDispatch, useToday } from '../../hooks/storeHooks';
import type { CalculatorState } from '../../hooks/useCalculator';
import { saveCalculation } from '../../store/calculationThunks';

interface SaveCalculationDialogProps {
  state: CalculatorState;
  existing: SavedCalculation | undefined;
  onSaved(id: string): void;
  onClose(): void;
}

export function SaveCalculationDialog({
  state,
  existing,
  onSaved,
  onClose,
}: SaveCalculationDialogProps) {
  const { calculator, evaluation, context } = state;
  const dispatch = useAppDispatch();
  const today = useToday();
  const ticker = getFieldState(evaluation, 'ticker')?.value;
  const suggestedName = ticker
    ? `${ticker} ${calculator.title}`
    : `${calculator.title}, ${formatDate(today)}`;

  const saveAs = (name: string, existingId?: string) => {
    const [headline = ''] = evaluation.results.map(({ label, text }) => `${label} ${text}`);
    const inputs = createSavedInputs(calculator, evaluation, context.settings);
    onSaved(
      dispatch(saveCalculation({ name, calculator: calculator.id, inputs, headline }, existingId)),
    );
  };
  const saveCopy = (name: string) =>
    saveAs(name === existing?.name ? `${name} copy`.slice(0, MAX_TEXT_LENGTHS.name) : name);

  const actions = existing
    ? [
        { label: 'Save a copy', onSubmit: saveCopy },
        { label: 'Update', onSubmit: (name: string) => saveAs(name, existing.id) },
      ]
    : [{ label: 'Save', onSubmit: saveAs }];
  return (
    <NameDialog
      title="Save calculation"
      initialName={existing?.name ?? suggestedName}
      actions={actions}
      onClose={onClose}
    />
  );
}
