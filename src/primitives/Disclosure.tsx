// The button that expands and collapses a section.
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  isExpanded: boolean;
  onToggle(): void;
}

export function Disclosure({ title, isExpanded, onToggle }: DisclosureProps) {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="-my-2 flex-row items-center gap-2"
    >
      <Text variant="strong" color="soft" className="flex-1">
        {title}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="faint" />
    </Touchable>
  );
}
