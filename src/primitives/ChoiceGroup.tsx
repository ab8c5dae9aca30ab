// One choice among a few, as joined segments or as separate chips.
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  count?: string;
}

export interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `tabs` looks like `segments`, and switches the content below it. */
  variant?: 'segments' | 'tabs' | 'chips';
}

export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'segments',
}: ChoiceGroupProps<Value>) {
  const isTabs = variant === 'tabs';
  const groupClasses = variant === 'chips' ? 'gap-2' : 'rounded-[22px] bg-raised';
  const optionClasses = variant === 'chips' ? 'min-w-[30%] px-2' : '';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`flex-row flex-wrap ${groupClasses}`}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'page' : 'soft';
        return (
          <Touchable
            key={index}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full border-[3px] border-raised ${optionClasses} ${isSelected ? 'bg-ink' : 'bg-raised'}`}
          >
            <Text
              variant={options.length > 4 && variant !== 'chips' ? 'label' : 'strong'}
              color={color}
              className="shrink"
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="mono-xs" color={color}>
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** A `ChoiceGroup` under a visible label, to sit among text fields. */
export function ChoiceField<Value>(props: ChoiceGroupProps<Value>) {
  return (
    <FieldFrame label={props.label}>
      <ChoiceGroup {...props} />
    </FieldFrame>
  );
}
