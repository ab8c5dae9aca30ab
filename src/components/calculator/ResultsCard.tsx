// A calculator's results: the headline, any warnings, a bar or chart, and the other figures.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Evaluation } from '../../domain/calculators/evaluate';
import { Card } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { useAnnouncement } from '../../primitives/useAnnouncement';
import { VisibilityObserver } from '../../primitives/VisibilityObserver';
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
  // Kelly has a second headline, Shares, which the warnings and the bar belong to.
  const splitIndex = otherResults.findIndex(({ isHeadline }) => isHeadline);
  const [secondPrimary, secondSecondary, ...finalResults] =
    splitIndex < 0 ? [] : otherResults.slice(splitIndex);
  useAnnouncement(outcome && primary ? `${primary.label} ${primary.text}` : undefined);
  // Results never wait for Reanimated: the transition plays once idle time has loaded it.
  const ResultHighlight = motionModule.exports?.ResultHighlight;

  return (
    <Card>
      {outcome && ResultHighlight && <ResultHighlight />}
      <VisibilityObserver onChange={onHeadlineVisibilityChange}>
        {primary && <Headline primary={primary} secondary={secondary} />}
      </VisibilityObserver>
      {secondPrimary && (
        <>
          <FigureRows figures={otherResults.slice(0, splitIndex)} />
          <View className="h-px bg-line" />
          <Headline primary={secondPrimary} secondary={secondSecondary} />
        </>
      )}
      {outcome?.warnings?.map((message, index) => (
        <Notice key={index} kind="warning" message={message} />
      ))}
      {outcome?.levels && <PriceLevelBar levels={outcome.levels} />}
      {chart}
      <FigureRows figures={secondPrimary ? finalResults : otherResults} />
      {outcome?.notes?.map((message, index) => (
        <Notice key={index} kind="info" message={message} />
      ))}
    </Card>
  );
}
