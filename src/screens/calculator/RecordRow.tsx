// "Use my record", and the sample that the filled values come from.
import { memo, useState } from 'react';
import { View } from 'react-native';

import type { DraftValues, RecordUnit, TradingRecord } from '../../domain/calculators/fields';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { DEFAULT_REVIEW_FILTERS, selectTrades } from '../../domain/review/reviewFilters';
import { deriveRecordInputs, describeRecord } from '../../domain/review/tradingRecord';
import { useAppSelector, useAppStore, useToday } from '../../hooks/storeHooks';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';
import { selectAreRecordsLoaded, selectPlansByStatus, selectSettings } from '../../store/selectors';

interface RecordRowProps {
  unit: RecordUnit;
  record: TradingRecord | null;
  format: NumberFormat;
  onEdit(values: DraftValues): void;
}

export const RecordRow = memo(function RecordRow({ unit, record, format, onEdit }: RecordRowProps) {
  const store = useAppStore();
  const today = useToday();
  const isLoaded = useAppSelector(selectAreRecordsLoaded);
  const [errorMessage, setErrorMessage] = useState<string>();

  const fillFromRecord = () => {
    const state = store.getState();
    const { currencySymbol } = selectSettings(state);
    const selection = selectTrades(
      selectPlansByStatus(state).closed,
      DEFAULT_REVIEW_FILTERS,
      today,
      currencySymbol,
    );
    const inputs = deriveRecordInputs(selection, unit);
    setErrorMessage(inputs.isUsable ? undefined : inputs.message);
    if (inputs.isUsable) onEdit(inputs.values);
  };

  return (
    <View className="w-full gap-2">
      <Button
        variant="tinted"
        icon="history"
        label="Use my record"
        isDisabled={!isLoaded}
        onPress={fillFromRecord}
      />
      {errorMessage !== undefined && <Notice kind="warning" message={errorMessage} />}
      {record && <Notice kind="info" message={describeRecord(record, unit, format)} />}
    </View>
  );
});
