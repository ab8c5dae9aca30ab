// The three ways to show a labelled value: as a headline, a row or a tile.
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Figure } from '../domain/figure';
import { NO_VALUE } from '../domain/numbers/formatNumber';
import { CARD_CLASSES } from '../primitives/Card';
import { Text, type TextVariant } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { chooseHeadlineLayout } from './headlineLayout';

function FigureValue({ label, text, tone, variant }: Figure & { variant: TextVariant }) {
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

const Eyebrow = memo(function Eyebrow({ text }: { text: string }) {
  return (
    <Text variant="eyebrow" color="faint" className="max-w-full">
      {text}
    </Text>
  );
});

export function Headline({ primary, secondary }: { primary: Figure; secondary?: Figure }) {
  const { variant, isSideBySide } = chooseHeadlineLayout(primary, secondary, useWindowDimensions());
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
      <View accessible aria-live="polite" aria-atomic className="max-w-full">
        <Eyebrow text={primary.label} />
        <FigureValue {...primary} variant={variant} />
      </View>
      {secondary && !isSideBySide && (
        <View className="w-full">
          <FigureRow {...secondary} />
        </View>
      )}
      {secondary && isSideBySide && (
        <View accessible className="ml-auto max-w-full items-end gap-2">
          <Eyebrow text={secondary.label} />
          <FigureValue {...secondary} variant="mono-base" />
        </View>
      )}
    </View>
  );
}

const FigureRow = memo(function FigureRow(figure: Figure) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text color="soft" className="max-w-full grow">
        {figure.label}
      </Text>
      <FigureValue {...figure} variant="mono-sm" />
      <FigureDetail detail={figure.detail} />
    </View>
  );
});

export function FigureRows({ figures }: { figures: Figure[] }) {
  return figures.map((figure) => <FigureRow key={figure.label} {...figure} />);
}

export function FigureTile({ figure, onPress }: { figure: Figure; onPress?(): void }) {
  const className = `${CARD_CLASSES} grow gap-0.5 px-4 py-3`;
  const content = (
    <>
      <Eyebrow text={figure.label} />
      <FigureValue {...figure} variant="mono-base" />
      <FigureDetail detail={figure.detail} />
    </>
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
