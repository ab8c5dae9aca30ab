// The three ways to show a labelled value: as a headline, a row or a tile. Values reach their text
// through a context, so a keystroke renders that text and not the memoized frame around it.
import { createContext, memo, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Figure } from '../domain/figure';
import { NO_VALUE } from '../domain/numbers/formatNumber';
import { CARD_CLASSES } from '../primitives/Card';
import { Text, type TextVariant } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { chooseHeadlineLayout } from './headlineLayout';

const FiguresContext = createContext<(Figure | undefined)[]>([]);

function FigureValue({ label, variant }: { label: string; variant: TextVariant }) {
  const { text, tone } = use(FiguresContext).find((figure) => figure?.label === label) ?? {};
  return (
    <Text
      testID={`result:${label}`}
      variant={variant}
      color={text === NO_VALUE ? 'faint' : tone}
      className="max-w-full"
    >
      {text}
    </Text>
  );
}

function FigureDetail({ detail }: Pick<Figure, 'detail'>) {
  if (detail === undefined) return null;
  return (
    <Text variant="caption" color="faint" className="w-full">
      {detail}
    </Text>
  );
}

function StackedFigure({ label, variant }: { label: string; variant: TextVariant }) {
  return (
    <>
      <Text variant="eyebrow" color="faint" className="max-w-full">
        {label}
      </Text>
      <FigureValue label={label} variant={variant} />
    </>
  );
}

const RowFrame = memo(function RowFrame({ label, detail }: Pick<Figure, 'label' | 'detail'>) {
  return (
    <View accessible className="w-full flex-row flex-wrap items-center justify-end gap-x-3">
      <Text color="soft" className="max-w-full grow">
        {label}
      </Text>
      <FigureValue label={label} variant="mono-sm" />
      <FigureDetail detail={detail} />
    </View>
  );
});

interface HeadlineFrameProps extends ReturnType<typeof chooseHeadlineLayout> {
  primaryLabel: string;
  secondaryLabel: string | undefined;
}

const HeadlineFrame = memo(function HeadlineFrame({
  primaryLabel,
  secondaryLabel,
  variant,
  isSideBySide,
}: HeadlineFrameProps) {
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-4 gap-y-2">
      <View accessible aria-live="polite" aria-atomic className="max-w-full">
        <StackedFigure label={primaryLabel} variant={variant} />
      </View>
      {secondaryLabel !== undefined &&
        (isSideBySide ? (
          <View accessible className="ml-auto max-w-full items-end gap-2">
            <StackedFigure label={secondaryLabel} variant="mono-base" />
          </View>
        ) : (
          <RowFrame label={secondaryLabel} />
        ))}
    </View>
  );
});

export function Headline({ primary, secondary }: { primary: Figure; secondary?: Figure }) {
  const layout = chooseHeadlineLayout(primary, secondary, useWindowDimensions());
  return (
    <FiguresContext value={[primary, secondary]}>
      <HeadlineFrame primaryLabel={primary.label} secondaryLabel={secondary?.label} {...layout} />
    </FiguresContext>
  );
}

export function FigureRows({ figures }: { figures: Figure[] }) {
  return (
    <FiguresContext value={figures}>
      {figures.map(({ label, detail }) => (
        <RowFrame key={label} label={label} detail={detail} />
      ))}
    </FiguresContext>
  );
}

export function FigureTile({ figure, onPress }: { figure: Figure; onPress?(): void }) {
  const className = `${CARD_CLASSES} grow gap-0.5 px-4 py-3`;
  const content = (
    <FiguresContext value={[figure]}>
      <StackedFigure label={figure.label} variant="mono-base" />
      <FigureDetail detail={figure.detail} />
    </FiguresContext>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={`${className} hover:bg-raised`}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}
