// Renders an exhibit after typing pauses, so that the headline never waits for it.
import { useState, type ComponentType } from 'react';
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

interface AfterPauseProps {
  exhibit: Exhibit;
  format: NumberFormat;
  Content: ComponentType<{ exhibit: Exhibit; format: NumberFormat }>;
  /** Skips the first pause, for an exhibit that a press reveals. */
  isImmediate?: boolean;
}

/** Dims the previous exhibit during the pause, so that it is not read as current. */
function AfterPause({ exhibit, format, Content, isImmediate }: AfterPauseProps) {
  const settledExhibit = useDebouncedValue(exhibit, TYPING_PAUSE_MS, isImmediate ? exhibit : null);
  if (!settledExhibit) return null;
  return (
    <View className={`gap-3 ${settledExhibit === exhibit ? '' : 'opacity-30'}`}>
      <Content exhibit={settledExhibit} format={format} />
    </View>
  );
}

export function DeferredChart({ exhibit, format }: DeferredExhibitProps) {
  if (!exhibit || exhibit.kind === 'simulation') return null;
  return <AfterPause exhibit={exhibit} format={format} Content={ExhibitChart} />;
}

export function DeferredDetails({ exhibit, format }: DeferredExhibitProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!exhibit || (exhibit.kind === 'payoff' && !exhibit.market)) return null;

  const detailProps = { exhibit, format, Content: ExhibitDetails };
  if (exhibit.kind !== 'simulation') return <AfterPause {...detailProps} />;
  return (
    <Card>
      <Disclosure
        title="The next 100 trades"
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AfterPause {...detailProps} isImmediate />}
    </Card>
  );
}
