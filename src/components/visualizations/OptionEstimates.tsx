// The odds, Greeks and P/L table of a call position before expiry.
import { getSignTone } from '../../domain/figure';
import { formatNumber, formatPrice } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { ModelInputs } from '../../domain/options/blackScholes';
import type { CallPosition, MarketTerms } from '../../domain/options/callPosition';
import { describeEstimates, describeExpiryDay } from '../../domain/options/describeEstimates';
import { estimateProfit, fitModel } from '../../domain/options/positionModel';
import { listDayOffsets, listRoundPrices } from '../../domain/options/priceGrid';
import { Card, Section } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { FigureRows } from '../Figures';
import { Table } from '../table/Table';

const DATE_COLUMN_COUNT = 4;
const TABLE_TITLE = 'P/L by price and date';

interface OptionEstimatesProps {
  position: CallPosition;
  market: MarketTerms;
  format: NumberFormat;
}

function ProfitTable({
  position,
  market: { daysToExpiry },
  inputs,
  format,
}: OptionEstimatesProps & { inputs: ModelInputs }) {
  const dayOffsets = listDayOffsets(daysToExpiry, DATE_COLUMN_COUNT);
  const getColumnTitle = (dayOffset: number) => {
    if (dayOffset === 0) return 'Today';
    return dayOffset === daysToExpiry ? 'Expiry' : `Day ${dayOffset}`;
  };
  const createCell = (price: number, dayOffset: number) => {
    const profit = Math.round(estimateProfit(position, inputs, price, daysToExpiry - dayOffset));
    const text = formatNumber(profit, format, { minDecimals: 0, maxDecimals: 0, isSigned: true });
    return { text, tone: getSignTone(profit), isTinted: true };
  };
  const rows = listRoundPrices(position)
    .reverse()
    .map((price) => [
      formatPrice(price, format),
      ...dayOffsets.map((dayOffset) => createCell(price, dayOffset)),
    ]);

  return (
    <Section title={TABLE_TITLE}>
      <Card>
        <Table
          label={TABLE_TITLE}
          header={['Stock', ...dayOffsets.map(getColumnTitle)]}
          rows={rows}
        />
      </Card>
    </Section>
  );
}

export function OptionEstimates(props: OptionEstimatesProps) {
  const { position, market, format } = props;
  const fit = fitModel(position, market);
  if (fit.status === 'unavailable') return <Notice kind="warning" message={fit.message} />;

  const isFitted = fit.status === 'fitted';
  return (
    <>
      <Section title={isFitted ? 'Odds and Greeks' : 'Expiry day'}>
        <Card>
          <FigureRows
            figures={
              isFitted
                ? describeEstimates(position, fit.inputs, format)
                : describeExpiryDay(position, fit.spot, format)
            }
          />
        </Card>
      </Section>
      {isFitted && <ProfitTable {...props} inputs={fit.inputs} />}
    </>
  );
}
