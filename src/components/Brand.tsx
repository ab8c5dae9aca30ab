// The mark, a rising price line over a level stop line, and the name.
import { View } from 'react-native';

import { Path, Svg } from '../primitives/glyphs';
import { Text } from '../primitives/Text';
import { useColors } from '../primitives/Theme';
import mark from './brandMark.json';

export function Brand({ isHeading }: { isHeading?: boolean }) {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2">
      <Svg
        aria-hidden
        width={26}
        height={26}
        viewBox="0 0 24 24"
        fill="none"
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={mark.priceLine} stroke={colors.ink} />
        <Path d={mark.stopLine} stroke={colors.focus} />
      </Svg>
      <Text variant="mono-lg" headingLevel={isHeading ? 1 : undefined}>
        Stopline
      </Text>
    </View>
  );
}
