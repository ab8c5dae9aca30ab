// A filter chip that opens its options in a dialog. A null value means no filter.
import { useState } from 'react';

import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Select<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    value === null ? undefined : options.find((option) => option.value === value)?.label;
  const color = selectedLabel ? 'focus' : 'soft';
  const selectValue = (selectedValue: Value) => {
    setIsOpen(false);
    onChange(selectedValue);
  };

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={`max-w-full grow flex-row items-center justify-center gap-1 rounded-full px-3 ${selectedLabel ? 'bg-selected' : 'bg-raised'}`}
      >
        <Text variant="label" color={color} className="shrink">
          {selectedLabel ? `${label}: ${selectedLabel}` : label}
        </Text>
        <Icon name="chevron-down" color={color} size={14} />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <ChoiceGroup
            variant="chips"
            label={label}
            options={options}
            value={value}
            onChange={selectValue}
          />
        </Dialog>
      )}
    </>
  );
}
