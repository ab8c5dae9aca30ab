// The statistics, charts and tables of a set of closed trades.
import { memo, useDeferredValue } from 'react';

import type { CalculatorId } from '../../domain/calculators/calculatorList';
import type { RecordUnit } from '../../domain/calculators/fields';
import { describeProfit } from '../../domain/figure';
import { formatCount, formatQuantity } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { TradeAnalysis } from '../../domain/plans/tradeAnalysis';
import {
  breakDownByMonth,
  breakDownBySetup,
  type TradeGroup,
} from '../../domain/review/breakdowns';
import { describeSampleLimits, describeStatistics } from '../../domain/review/describeStatistics';
import { listDisciplineFindings } from '../../domain/review/discipline';
import { calculateStatistics, listRMultiples } from '../../domain/review/statistics';
import { Card, Section } from '../../primitives/Card';
import { Grid, GridCell } from '../../primitives/Grid';
import { ListCard, ListRow } from '../../primitives/ListRow';
import { Notice } from '../../primitives/Notice';
import { FigureTile, Headline } from '../Figures';
import { BreakdownTable } from './BreakdownTable';
import { EquityChart } from './EquityChart';
import { RHistogram } from './RHistogram';

const FINDING_ICONS = {
  overrun: 'shield-alert',
  widened: 'move-vertical',
  target: 'target',
  slippage: 'arrow-right-left',
} as const;
const MAX_HALF_WIDTH_TILE_LENGTH = 10;

interface ReviewReportProps {
  /** In order of closing; not empty. */
  trades: TradeAnalysis[];
  format: NumberFormat;
  onOpenGroup(group: TradeGroup): void;
  onUseRecord(calculatorId: CalculatorId, unit: RecordUnit): void;
}

const ReviewSummary = memo(function ReviewSummary({
  trades,
  format,
}: Pick<ReviewReportProps, 'trades' | 'format'>) {
  const statistics = calculateStatistics(trades);
  return (
    <>
      <Card>
        <Headline
          primary={describeProfit('Net P/L', statistics.money.total, format)}
          secondary={{ label: 'Trades', text: formatCount(trades.length, format) }}
        />
        <EquityChart
          trades={trades}
          cumulativeProfits={statistics.cumulativeProfits}
          format={format}
        />
      </Card>
      <Grid>
        {describeStatistics(statistics, format).map((figure) => (
          <GridCell
            key={figure.label}
            isFullWidth={figure.text.length > MAX_HALF_WIDTH_TILE_LENGTH}
          >
            <FigureTile figure={figure} />
          </GridCell>
        ))}
      </Grid>
      {describeSampleLimits(statistics, format).map((message) => (
        <Notice key={message} kind="info" message={message} />
      ))}
    </>
  );
});

function ReviewDetails({ trades, format, onOpenGroup, onUseRecord }: ReviewReportProps) {
  const rMultiples = listRMultiples(trades);
  return (
    <>
      <Section title="Back into sizing">
        <ListCard>
          <ListRow
            icon="sigma"
            title="Size from this record"
            detail={`Open Kelly with ${formatQuantity(rMultiples.length, 'trade', format)}`}
            onPress={() => onUseRecord('kelly', 'r')}
          />
          <ListRow
            icon="dices"
            title="Expectancy of this record"
            detail={`Open Expectancy with ${formatQuantity(trades.length, 'trade', format)}`}
            onPress={() => onUseRecord('expectancy', 'money')}
          />
        </ListCard>
      </Section>
      <Section title="Discipline">
        <ListCard>
          {listDisciplineFindings(trades, format).map((finding) => (
            <ListRow
              key={finding.kind}
              icon={FINDING_ICONS[finding.kind]}
              title={finding.title}
              detail={finding.detail}
              onPress={finding.trades.length > 0 ? () => onOpenGroup(finding) : undefined}
            />
          ))}
        </ListCard>
      </Section>
      {rMultiples.length > 0 && (
        <Section title={`R-multiples · ${formatQuantity(rMultiples.length, 'trade', format)}`}>
          <Card>
            <RHistogram rMultiples={rMultiples} format={format} />
          </Card>
        </Section>
      )}
      <BreakdownTable
        groupName="Month"
        breakdowns={breakDownByMonth(trades)}
        format={format}
        onOpen={onOpenGroup}
      />
      <BreakdownTable
        groupName="Setup"
        breakdowns={breakDownBySetup(trades)}
        format={format}
        onOpen={onOpenGroup}
      />
    </>
  );
}

export const ReviewReport = memo(function ReviewReport(props: ReviewReportProps) {
  const { trades, format } = props;
  // The details are below the first screenful, so they render after it is on screen.
  const shouldRenderDetails = useDeferredValue(true, false);
  return (
    <>
      <ReviewSummary trades={trades} format={format} />
      {shouldRenderDetails && <ReviewDetails {...props} />}
    </>
  );
});
