// A virtualized list of plan cards.
import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { TradePlan } from '../../domain/plans/tradePlan';
import { LIST_CONTENT_STYLE, ListColumn, VirtualList } from '../VirtualList';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  plans: TradePlan[];
  format: NumberFormat;
  today: CalendarDate;
  header?: ReactElement;
  onOpen(planId: string): void;
}

export function PlanList({ plans, header, ...cardProps }: PlanListProps) {
  return (
    <VirtualList
      data={plans}
      keyExtractor={(plan) => plan.id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ListColumn>
          <PlanCard plan={item} {...cardProps} />
        </ListColumn>
      )}
    />
  );
}
