// A calculator's formula, how to read its result, and what it cannot tell.
import { View } from 'react-native';

import type { CalculatorDefinition } from '../../domain/calculators/definition';
import { Section } from '../../primitives/Card';
import { Dialog } from '../../primitives/Dialog';
import { Text } from '../../primitives/Text';

interface HelpDialogProps {
  calculator: CalculatorDefinition;
  onClose(): void;
}

export function HelpDialog({ calculator: { title, help }, onClose }: HelpDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Section title="Formula">
        <View className="gap-2 rounded-control bg-raised p-3">
          {help.formula.split('\n').map((line) => (
            <Text key={line} variant="mono-xs">
              {line}
            </Text>
          ))}
        </View>
      </Section>
      <Section title="How to read it">
        <Text color="soft">{help.reading}</Text>
      </Section>
      <Section title="What it cannot tell you">
        <Text color="soft">{help.limits}</Text>
      </Section>
    </Dialog>
  );
}
