// Whether a closed trade kept to its plan, and the plan beside the outcome.
import { formatDate } from '../../domain/calendarDate';
import { formatMoney } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { comparePlanWithOutcome, listTradeChecks } from '../../domain/plans/describeTrade';
import { calculatePlannedRisk } from '../../domain/plans/planAmounts';
import { analyseTrade } from '../../domain/plans/tradeAnalysis';
import type { ClosedPlan } from '../../domain/plans/tradePlan';
import { Card, Section } from '../../primitives/Card';
import { ListCard, ListRow } from '../../primitives/ListRow';
import { FigureRows } from '../Figures';
import { Table } from '../table/Table';

const TONE_ICONS = { gain: 'check', loss: 'x', caution: 'minus' } as const;

export function PostTradeAnalysis({ plan, format }: { plan: ClosedPlan; format: NumberFormat }) {
  const analysis = analyseTrade(plan);
  return (
    <>
      <ListCard>
        {listTradeChecks(analysis, format).map(({ title, detail, tone }) => (
          <ListRow
            key={title}
            icon={TONE_ICONS[tone ?? 'caution']}
            iconColor={tone}
            title={title}
            detail={detail}
          />
        ))}
      </ListCard>
      <Section title="Planned and actual">
        <Card>
          <Table
            label="Planned and actual"
            header={['', 'Planned', 'Actual']}
            rows={comparePlanWithOutcome(analysis, format)}
          />
        </Card>
      </Section>
      <Card>
        <FigureRows
          figures={[
            { label: 'Planned risk', text: formatMoney(calculatePlannedRisk(plan), format) },
            { label: 'Open date', text: formatDate(plan.opening.date) },
            { label: 'Exit date', text: formatDate(plan.exitDate) },
            ...(plan.setup ? [{ label: 'Setup', text: plan.setup }] : []),
          ]}
        />
      </Card>
    </>
  );
}
