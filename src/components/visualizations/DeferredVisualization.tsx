// Renders a visualization after typing pauses, so that the headline never waits for it.
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import type { Visualization } from '../../domain/calculators/visualization';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { Card } from '../../primitives/Card';
import { Disclosure } from '../../primitives/Disclosure';
import { createLazyComponent, createLazyModule } from '../../primitives/lazyModule';
import { useDebouncedValue } from '../../primitives/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 350;

export const visualizationModule = createLazyModule(() => import('./visualizations'));
const VisualizationChart = createLazyComponent(
  visualizationModule,
  (exports) => exports.VisualizationChart,
);
const VisualizationDetails = createLazyComponent(
  visualizationModule,
  (exports) => exports.VisualizationDetails,
);

interface DeferredVisualizationProps {
  visualization: Visualization | undefined;
  format: NumberFormat;
}

interface DebouncedContentProps {
  visualization: Visualization;
  format: NumberFormat;
  Content: ComponentType<{ visualization: Visualization; format: NumberFormat }>;
  /** Skips the first pause, for a visualization that a press reveals. */
  isImmediate?: boolean;
}

/** Dims the previous visualization during the pause, so that it is not read as current. */
function DebouncedContent({ visualization, format, Content, isImmediate }: DebouncedContentProps) {
  const debouncedVisualization = useDebouncedValue(
    visualization,
    DEBOUNCE_DELAY_MS,
    isImmediate ? visualization : null,
  );
  if (!debouncedVisualization) return null;
  return (
    <View className={`gap-3 ${debouncedVisualization === visualization ? '' : 'opacity-30'}`}>
      <Content visualization={debouncedVisualization} format={format} />
    </View>
  );
}

export function DeferredChart({ visualization, format }: DeferredVisualizationProps) {
  if (!visualization || visualization.kind === 'simulation') return null;
  return (
    <DebouncedContent visualization={visualization} format={format} Content={VisualizationChart} />
  );
}

export function DeferredDetails({ visualization, format }: DeferredVisualizationProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!visualization || (visualization.kind === 'payoff' && !visualization.market)) return null;

  const detailProps = { visualization, format, Content: VisualizationDetails };
  if (visualization.kind !== 'simulation') return <DebouncedContent {...detailProps} />;
  return (
    <Card>
      <Disclosure
        title="The next 100 trades"
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <DebouncedContent {...detailProps} isImmediate />}
    </Card>
  );
}
