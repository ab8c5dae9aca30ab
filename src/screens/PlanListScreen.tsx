// Trade plans by status, with the total risk and capital of those that are not closed.
import { useDeferredValue, useMemo, useState } from 'react';

import { ExposureCard } from '../components/plans/ExposureCard';
import { PlanList } from '../components/plans/PlanList';
import { ListColumn } from '../components/VirtualList';
import { formatCount } from '../domain/numbers/formatNumber';
import { searchPlans } from '../domain/plans/planSearch';
import { PLAN_STATUSES, STATUS_LABELS, type PlanStatus } from '../domain/plans/tradePlan';
import { useAppDispatch, useAppSelector, useFocusedSelector, useToday } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from '../primitives/Button';
import { ChoiceGroup } from '../primitives/ChoiceGroup';
import { EmptyMessage } from '../primitives/EmptyMessage';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { SearchInput } from '../primitives/SearchInput';
import {
  selectExposures,
  selectNumberFormat,
  selectPlansByStatus,
  selectPlansNewestFirst,
  selectSettings,
} from '../store/selectors';
import { updateStatus } from '../store/statusSlice';

const EMPTY_HINTS: Record<PlanStatus, string> = {
  planned: 'Work out a position in any sizer, then tap Make trade plan.',
  open: 'Make a plan from a sizer, and mark it open when your order fills.',
  closed: 'Size a trade, open it and close it to see how it went against the plan.',
};

function ExposureCards({ status }: { status: 'planned' | 'open' }) {
  const exposures = useFocusedSelector((state) => selectExposures(state, status));
  const settings = useAppSelector(selectSettings);
  const format = useAppSelector(selectNumberFormat);
  return exposures.map((exposure) => (
    <ExposureCard
      key={exposure.currencySymbol}
      status={status}
      exposure={exposure}
      settings={settings}
      format={format}
    />
  ));
}

export function PlanListScreen() {
  const dispatch = useAppDispatch();
  const { openCalculator, openPlan, openReview } = useAppNavigation();
  const today = useToday();
  const format = useAppSelector(selectNumberFormat);
  const status = useFocusedSelector((state) => state.status.planListStatus);
  const plansByStatus = useFocusedSelector(selectPlansByStatus);
  const plans = useFocusedSelector((state) => selectPlansNewestFirst(state, status));
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingPlans = useMemo(() => searchPlans(plans, deferredQuery), [plans, deferredQuery]);

  const tabs = PLAN_STATUSES.map((value) => ({
    value,
    label: STATUS_LABELS[value],
    count: formatCount(plansByStatus[value].length, format),
  }));
  const header = (
    <ListColumn>
      <ChoiceGroup
        variant="tabs"
        label="Status"
        options={tabs}
        value={status}
        onChange={(planListStatus) => dispatch(updateStatus({ planListStatus }))}
      />
      {status !== 'closed' && query === '' && <ExposureCards status={status} />}
      {plans.length > 0 ? (
        <SearchInput label="Search plans" value={query} onChangeText={setQuery} />
      ) : (
        <EmptyMessage
          icon="clipboard-list"
          title={`No ${status} trades`}
          hint={EMPTY_HINTS[status]}
        >
          <Button
            variant="primary"
            label="Size a position"
            onPress={() => openCalculator('fixed-dollar-risk')}
          />
        </EmptyMessage>
      )}
      {plans.length > 0 && matchingPlans.length === 0 && (
        <EmptyMessage
          icon="search"
          title={`No ${status} trade matches`}
          hint="Search looks at tickers, sides, setups and notes."
        >
          <Button label="Clear search" onPress={() => setQuery('')} />
        </EmptyMessage>
      )}
    </ListColumn>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Trade plans"
        action={<Button variant="tinted" icon="chart-line" label="Review" onPress={openReview} />}
      />
      <PlanList
        plans={matchingPlans}
        header={header}
        format={format}
        today={today}
        onOpen={openPlan}
      />
    </Screen>
  );
}
