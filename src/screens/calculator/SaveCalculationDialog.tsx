// Saves a calculation under a name, or updates the one that it was saved as before.
import { NameDialog } from '../../components/NameDialog';
import { getFieldState } from '../../domain/calculators/evaluate';
import { createSavedInputs, formatHeadline } from '../../domain/calculators/savedInputs';
import { formatDate } from '../../domain/calendarDate';
import { MAX_TEXT_LENGTHS } from '../../domain/recordSchemas';
import { useAppDispatch, useToday } from '../../hooks/storeHooks';
import { saveCalculation } from '../../store/calculationThunks';
import { useCalculatorState } from './CalculatorProvider';

export function SaveCalculationDialog({ onClose }: { onClose(): void }) {
  const { calculator, evaluation, context, saved, setSavedId } = useCalculatorState();
  const dispatch = useAppDispatch();
  const today = useToday();
  const ticker = getFieldState(evaluation, 'ticker')?.value;
  const suggestedName = ticker
    ? `${ticker} ${calculator.title}`
    : `${calculator.title}, ${formatDate(today)}`;

  const saveAs = (name: string, existingId?: string) => {
    const headline = formatHeadline(evaluation);
    const inputs = createSavedInputs(calculator, evaluation, context.settings);
    setSavedId(
      dispatch(saveCalculation({ name, calculator: calculator.id, inputs, headline }, existingId)),
    );
  };
  const saveCopy = (name: string) =>
    saveAs(name === saved?.name ? `${name} copy`.slice(0, MAX_TEXT_LENGTHS.name) : name);

  const actions = saved
    ? [
        { label: 'Save a copy', onSubmit: saveCopy },
        { label: 'Update', onSubmit: (name: string) => saveAs(name, saved.id) },
      ]
    : [{ label: 'Save', onSubmit: saveAs }];
  return (
    <NameDialog
      title="Save calculation"
      initialName={saved?.name ?? suggestedName}
      actions={actions}
      onClose={onClose}
    />
  );
}
