// Statistics of closed trades, and the way from them back into sizing.
import { useCallback, useMemo, useState } from 'react';

import { PlanList } from '../components/plans/PlanList';
import { ReviewFilterBar } from '../components/review/ReviewFilterBar';
import { ReviewReport } from '../components/review/ReviewReport';
import type { CalculatorId } from '../domain/calculators/calculatorList';
import type { RecordUnit } from '../domain/calculators/fields';
import { listSetups } from '../domain/plans/planSearch';
import { listGroupPlans, type TradeGroup } from '../domain/review/breakdowns';
import {
  DEFAULT_REVIEW_FILTERS,
  listCurrencies,
  selectTrades,
} from '../domain/review/reviewFilters';
import { deriveRecordInputs } from '../domain/review/tradingRecord';
import { useAppDispatch, useAppSelector, useFocusedSelector, useToday } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCsvExport } from '../hooks/useCsvExport';
import { Button, IconButton } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { EmptyMessage } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { editDraft } from '../store/draftsSlice';
import { selectClosedPlansOldestFirst, selectNumberFormat } from '../store/selectors';
import { showToast } from '../store/statusSlice';

export function ReviewScreen() {
  const dispatch = useAppDispatch();
  const { goBack, openCalculator, openPlan, openTab } = useAppNavigation();
  const today = useToday();
  const currentFormat = useAppSelector(selectNumberFormat);
  const closedPlans = useFocusedSelector(selectClosedPlansOldestFirst);
  const { exportPlans, errorMessage } = useCsvExport();
  const [filters, setFilters] = useState(DEFAULT_REVIEW_FILTERS);
  const [openGroup, setOpenGroup] = useState<TradeGroup | null>(null);

  const filterOptions = useMemo(
    () => ({
      setups: listSetups(closedPlans),
      currencySymbols: listCurrencies(closedPlans, currentFormat.currencySymbol),
    }),
    [closedPlans, currentFormat],
  );
  const selection = useMemo(
    () => selectTrades(closedPlans, filters, today, currentFormat.currencySymbol),
    [closedPlans, filters, today, currentFormat],
  );
  const { trades, currencySymbol } = selection;
  const format = useMemo(
    () => ({ ...currentFormat, currencySymbol }),
    [currentFormat, currencySymbol],
  );

  const openWithRecord = useCallback(
    (calculatorId: CalculatorId, unit: RecordUnit) => {
      const inputs = deriveRecordInputs(selection, unit);
      if (!inputs.isUsable) return void dispatch(showToast(inputs.message));
      dispatch(editDraft({ calculatorId, values: inputs.values }));
      openCalculator(calculatorId);
    },
    [dispatch, openCalculator, selection],
  );

  const exportButton = (
    <IconButton
      icon="download"
      label="Export these trades"
      onPress={() => exportPlans(trades.map(({ plan }) => plan))}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Review"
        onBack={goBack}
        action={trades.length > 0 ? exportButton : undefined}
      />
      <FormScrollView>
        {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
        {closedPlans.length === 0 ? (
          <EmptyMessage
            icon="chart-line"
            title="No closed trades yet"
            hint="Close a trade plan, and your win rate, R and discipline appear here."
          >
            <Button variant="primary" label="Go to trade plans" onPress={() => openTab('Plans')} />
          </EmptyMessage>
        ) : (
          <ReviewFilterBar
            {...filterOptions}
            filters={{ ...filters, currencySymbol }}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
        )}
        {closedPlans.length > 0 && trades.length === 0 && (
          <EmptyMessage
            icon="search"
            title="No trades match these filters"
            hint="Month, Quarter and Year are the current calendar ones."
          >
            <Button label="Clear filters" onPress={() => setFilters(DEFAULT_REVIEW_FILTERS)} />
          </EmptyMessage>
        )}
        {trades.length > 0 && (
          <ReviewReport
            trades={trades}
            format={format}
            onOpenGroup={setOpenGroup}
            onUseRecord={openWithRecord}
          />
        )}
      </FormScrollView>

      {openGroup && (
        <Dialog hasOwnScrolling title={openGroup.title} onClose={() => setOpenGroup(null)}>
          <PlanList
            plans={listGroupPlans(openGroup, closedPlans)}
            format={currentFormat}
            today={today}
            onOpen={openPlan}
          />
        </Dialog>
      )}
    </Screen>
  );
}
