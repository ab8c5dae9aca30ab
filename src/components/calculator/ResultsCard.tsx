// A calculator's results: the headline, any warnings, a bar or chart, and the other figures.
import type { ReactNode } from 'react';

import type { Evaluation } from '../../domain/calculators/evaluate';
import { Card } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { useAnnouncement } from '../../primitives/useAnnouncement';
import { VisibilitySensor } from '../../primitives/VisibilitySensor';
import { FigureRows, Headline } from '../Figures';
import { motionModule } from '../lazy/lazyModules';
import { PriceLevelBar } from '../PriceLevelBar';

interface ResultsCardProps {
  evaluation: Evaluation;
  chart: ReactNode;
  onHeadlineVisibilityChange(isVisible: boolean): void;
}

export function ResultsCard({ evaluation, chart, onHeadlineVisibilityChange }: ResultsCardProps) {
  const { outcome, results } = evaluation;
  const [primary, secondary, ...otherResults] = results;
  useAnnouncement(outcome && primary ? `${primary.label} ${primary.text}` : undefined);
  // Results never wait for Reanimated: the transition plays once idle time has loaded it.
  const ResultHighlight = motionModule.exports?.ResultHighlight;

  return (
    <Card>
      {outcome && ResultHighlight && <ResultHighlight />}
      <VisibilitySensor onChange={onHeadlineVisibilityChange}>
        {primary && <Headline primary={primary} secondary={secondary} />}
      </VisibilitySensor>
      {outcome?.warnings?.map((message, index) => (
        <Notice key={index} kind="warning" message={message} />
      ))}
      {outcome?.levels && <PriceLevelBar levels={outcome.levels} />}
      {chart}
      <FigureRows figures={otherResults} />
      {outcome?.notes?.map((message, index) => (
        <Notice key={index} kind="info" message={message} />
      ))}
    </Card>
  );
}
