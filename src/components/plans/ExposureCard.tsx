// The total risk and capital of the open or the planned trades in one currency.
import { View } from 'react-native';

import type { Figure } from '../../domain/figure';
import { calculatePercent } from '../../domain/numbers/decimal';
import {
  formatInput,
  formatMoney,
  formatPercent,
  formatQuantity,
} from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { Exposure } from '../../domain/plans/exposure';
import type { Settings } from '../../domain/settings';
import { Card } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Text } from '../../primitives/Text';
import { FigureRows, Headline } from '../Figures';

const LABELS = {
  open: { risk: 'Open risk', capital: 'Capital in use' },
  planned: { risk: 'Planned risk', capital: 'Capital needed' },
};

interface ExposureCardProps {
  status: keyof typeof LABELS;
  exposure: Exposure;
  settings: Settings;
  format: NumberFormat;
}

function AccountComparison({
  exposure,
  settings: { accountSize, maxOpenRiskPct },
  format,
}: ExposureCardProps) {
  if (accountSize === null) {
    return (
      <Text variant="caption" color="faint">
        Set your account size in Settings to see these as percentages.
      </Text>
    );
  }
  const riskPercent = calculatePercent(exposure.risk, accountSize);
  const capitalPercent = calculatePercent(exposure.capital, accountSize);
  const limitText =
    maxOpenRiskPct === null ? '' : ` · limit ${formatInput(maxOpenRiskPct, format)}%`;
  return (
    <>
      {maxOpenRiskPct ? (
        <ProgressBar
          label="Risk against your limit"
          fraction={riskPercent.div(maxOpenRiskPct).toNumber()}
        />
      ) : null}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="faint" className="max-w-full">
          {`${formatPercent(riskPercent, format)} of account${limitText}`}
        </Text>
        <Text variant="caption" color="faint" className="max-w-full">
          {`Capital ${formatPercent(capitalPercent, format)}`}
        </Text>
      </View>
      {maxOpenRiskPct !== null && riskPercent.gt(maxOpenRiskPct) && (
        <Notice kind="warning" message="Together these trades risk more than your limit." />
      )}
      {capitalPercent.gt(100) && (
        <Notice kind="warning" message="Together these trades need more than your account." />
      )}
    </>
  );
}

export function ExposureCard(props: ExposureCardProps) {
  const { status, exposure, settings } = props;
  const { currencySymbol, withoutStop, coveredCalls } = exposure;
  const format = { ...props.format, currencySymbol };
  const excludedFigures: Figure[] = [
    {
      ...withoutStop,
      label: `${formatQuantity(withoutStop.planCount, 'plan', format)} with no stop`,
    },
    { ...coveredCalls, label: formatQuantity(coveredCalls.planCount, 'covered call', format) },
  ]
    .filter(({ planCount }) => planCount > 0)
    .map(({ label, capital }) => ({
      label,
      text: formatMoney(capital, format),
      detail: 'Capital; not counted in the risk above',
    }));

  return (
    <Card>
      <Headline
        primary={{ label: LABELS[status].risk, text: formatMoney(exposure.risk, format) }}
        secondary={{ label: LABELS[status].capital, text: formatMoney(exposure.capital, format) }}
      />
      {/* The account size is in the current currency only. */}
      {currencySymbol === settings.currencySymbol && <AccountComparison {...props} />}
      <FigureRows figures={excludedFigures} />
    </Card>
  );
}
