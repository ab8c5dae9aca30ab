// Renders an exhibit after typing pauses, so that the headline never waits for it.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Exhibit } from '../../domain/calculators/exhibit';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { Card } from '../../primitives/Card';
import { Disclosure } from '../../primitives/Disclosure';
import { createLazyComponent, createLazyModule } from '../../primitives/lazyModule';
import { useDebouncedValue } from '../../primitives/useDebouncedValue';

const TYPING_PAUSE_MS = 350;

export const exhibitModule = createLazyModule(() => import('./exhibits'));
const ExhibitChart = createLazyComponent(exhibitModule, (exports) => exports.ExhibitChart);
const ExhibitDetails = createLazyComponent(exhibitModule, (exports) => exports.ExhibitDetails);

interface DeferredExhibitProps {
  exhibit: Exhibit | undefined;
  format: NumberFormat;
}

/** Dims the previous exhibit during the pause, so that it is not read as current. */
function AfterPause({
  exhibit,
  children,
}: {
  exhibit: Exhibit;
  children(exhibit: Exhibit): ReactNode;
}) {
  const settledExhibit = useDebouncedValue<Exhibit | null>(exhibit, TYPING_PAUSE_MS, null);
  if (!settledExhibit) return null;
  return (
    <View className={`gap-3 ${settledExhibit === exhibit ? '' : 'opacity-30'}`}>
      {children(settledExhibit)}
    </View>
  );
}

export function DeferredChart({ exhibit, format }: DeferredExhibitProps) {
  if (!exhibit || exhibit.kind === 'simulation') return null;
  return (
    <AfterPause exhibit={exhibit}>
      {(settled) => <ExhibitChart exhibit={settled} format={format} />}
    </AfterPause>
  );
}

export function DeferredDetails({ exhibit, format }: DeferredExhibitProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!exhibit || (exhibit.kind === 'payoff' && !exhibit.market)) return null;

  const details = (
    <AfterPause exhibit={exhibit}>
      {(settled) => <ExhibitDetails exhibit={settled} format={format} />}
    </AfterPause>
  );
  if (exhibit.kind !== 'simulation') return details;
  return (
    <Card>
      <Disclosure
        title="The next 100 trades"
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && details}
    </Card>
  );
}
