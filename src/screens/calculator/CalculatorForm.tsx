// The input form of any calculator. It switches on the kind of each field.
import { useState } from 'react';

import { DraftChoiceField } from '../../components/calculator/DraftChoiceField';
import { DraftNumberField } from '../../components/calculator/DraftNumberField';
import { RowCountButtons } from '../../components/calculator/RowCountButtons';
import { getFieldNumber, type FieldState } from '../../domain/calculators/evaluate';
import { getDraftRecord, getSourceLabel } from '../../domain/calculators/fields';
import { getUnitSuffix } from '../../domain/numbers/numberRules';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import type { CalculatorState } from '../../hooks/useCalculator';
import { useQuoteFetch } from '../../hooks/useQuoteFetch';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Disclosure } from '../../primitives/Disclosure';
import { Grid } from '../../primitives/Grid';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/settingsThunks';
import { RecordRow } from './RecordRow';
import { TickerRow } from './TickerRow';

function RememberAccountButton({ accountSize }: { accountSize: number }) {
  const dispatch = useAppDispatch();
  const isRemembered = useAppSelector((state) => selectSettings(state).accountSize === accountSize);
  if (isRemembered) return null;
  const rememberAccountSize = () =>
    dispatch(updateSettings({ accountSize }, 'Account size remembered'));
  return (
    <Button
      variant="plain"
      label="Remember account size"
      onPress={rememberAccountSize}
      className="-my-2"
    />
  );
}

function getSectionTitle({ field }: FieldState): string | undefined {
  return field.kind === 'number' ? field.section : undefined;
}

export function CalculatorForm({ state }: { state: CalculatorState }) {
  const { calculator, draft, evaluation, editValues } = state;
  const { format, settings } = state.context;
  const { fetchPart, pendingPart, errorMessage } = useQuoteFetch(state);

  const mainFields = evaluation.fieldStates.filter((fieldState) => !getSectionTitle(fieldState));
  const sectionFields = evaluation.fieldStates.filter(getSectionTitle);
  const [sectionTitle] = sectionFields.map(getSectionTitle);
  const [isSectionOpen, setIsSectionOpen] = useState(sectionFields.some(({ text }) => text !== ''));
  // An error blanks the results, so it must not be hidden.
  const isExpanded = isSectionOpen || sectionFields.some(({ error }) => error !== undefined);
  const typedAccountSize =
    draft.accountSize === undefined ? null : getFieldNumber(evaluation, 'accountSize');

  const renderField = ({ key, field, text, value, error }: FieldState, index: number) => {
    switch (field.kind) {
      case 'number':
        return (
          <DraftNumberField
            key={key}
            fieldKey={key}
            field={field}
            text={text}
            error={error}
            hint={getSourceLabel(draft[key])}
            suffix={field.getSuffix?.(settings, draft) ?? getUnitSuffix(field.rule, format)}
            format={format}
            onEdit={editValues}
          />
        );
      case 'choice':
        return (
          <DraftChoiceField
            key={key}
            fieldKey={key}
            field={field}
            value={String(value)}
            onEdit={editValues}
          />
        );
      case 'ticker':
        return (
          <TickerRow
            key={key}
            fields={calculator.fields}
            text={text}
            error={error}
            canShareRow={(mainFields.length - index) % 2 === 0}
            fetchError={errorMessage}
            pendingPart={pendingPart}
            onFetch={fetchPart}
            onEdit={editValues}
          />
        );
      case 'record':
        return (
          <RecordRow
            key={key}
            unit={field.unit}
            record={getDraftRecord(draft[key])}
            format={format}
            onEdit={editValues}
          />
        );
      case 'row-count':
        return (
          <RowCountButtons
            key={key}
            field={field}
            fields={calculator.fields}
            rowCount={Number(value)}
            onEdit={editValues}
          />
        );
    }
  };

  return (
    <Card>
      <Grid>{mainFields.map(renderField)}</Grid>
      {typedAccountSize && <RememberAccountButton accountSize={typedAccountSize.toNumber()} />}
      {sectionTitle !== undefined && (
        <Disclosure
          title={sectionTitle}
          isExpanded={isExpanded}
          onToggle={() => setIsSectionOpen(!isExpanded)}
        />
      )}
      {isExpanded && <Grid>{sectionFields.map(renderField)}</Grid>}
    </Card>
  );
}
