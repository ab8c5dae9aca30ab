// The filters of Review.
import { DIRECTION_OPTIONS } from '../../domain/direction';
import { INSTRUMENT_LABELS, type Instrument } from '../../domain/plans/tradePlan';
import { PERIOD_OPTIONS, type ReviewFilters } from '../../domain/review/reviewFilters';
import { ButtonRow } from '../../primitives/Button';
import { ChoiceGroup } from '../../primitives/ChoiceGroup';
import { Select } from '../../primitives/Select';

const ALL = { value: null, label: 'All' };
const INSTRUMENT_OPTIONS = Object.entries(INSTRUMENT_LABELS).map(([value, label]) => ({
  value: value as Instrument,
  label,
}));

interface ReviewFilterBarProps {
  filters: ReviewFilters;
  setups: string[];
  currencySymbols: string[];
  onChange(changes: Partial<ReviewFilters>): void;
}

export function ReviewFilterBar({
  filters,
  setups,
  currencySymbols,
  onChange,
}: ReviewFilterBarProps) {
  const setupOptions = [...setups, ''].map((value) => ({ value, label: value || 'No setup' }));
  const currencyOptions = currencySymbols.map((value) => ({ value, label: value || 'No symbol' }));
  return (
    <>
      <ChoiceGroup
        label="Period"
        options={PERIOD_OPTIONS}
        value={filters.period}
        onChange={(period) => onChange({ period })}
      />
      <ButtonRow>
        <Select
          label="Setup"
          options={[ALL, ...setupOptions]}
          value={filters.setup}
          onChange={(setup) => onChange({ setup })}
        />
        <Select
          label="Direction"
          options={[ALL, ...DIRECTION_OPTIONS]}
          value={filters.direction}
          onChange={(direction) => onChange({ direction })}
        />
        <Select
          label="Instrument"
          options={[ALL, ...INSTRUMENT_OPTIONS]}
          value={filters.instrument}
          onChange={(instrument) => onChange({ instrument })}
        />
        {currencySymbols.length > 1 && (
          <Select
            label="Currency"
            options={currencyOptions}
            value={filters.currencySymbol}
            onChange={(currencySymbol) => onChange({ currencySymbol })}
          />
        )}
      </ButtonRow>
    </>
  );
}
