// A plan's risk and reward, or a closed trade's result.
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { listPlanFigures, listPlanLevels } from '../../domain/plans/planSummary';
import type { TradePlan } from '../../domain/plans/tradePlan';
import { Card } from '../../primitives/Card';
import { FigureRows, Headline } from '../Figures';
import { PriceLevelBar } from '../PriceLevelBar';

export function PlanSummaryCard({ plan, format }: { plan: TradePlan; format: NumberFormat }) {
  const [primary, secondary, ...details] = listPlanFigures(plan, format);
  const levels = listPlanLevels(plan, format);
  return (
    <Card>
      <Headline primary={primary} secondary={secondary} />
      {levels && <PriceLevelBar levels={levels} />}
      <FigureRows figures={details} />
    </Card>
  );
}
