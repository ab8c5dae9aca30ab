// The base of everything that can be pressed: a 44-point target with pressed feedback.
import { Pressable, type PressableProps } from 'react-native';

import { commitPendingEdits } from './pendingEdits';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

interface KeyDownEvent {
  key?: string;
  preventDefault(): void;
}

export function Touchable({ onPress, role = 'button', className = '', ...props }: TouchableProps) {
  const handlePress = () => {
    commitPendingEdits();
    onPress();
  };
  // react-native-web handles the space key for buttons only.
  const keyboardProps = role !== 'button' && {
    onKeyDown(event: KeyDownEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      handlePress();
    },
  };
  const stateClasses = props.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      className={`min-h-touch min-w-touch active:opacity-60 ${stateClasses} ${className}`}
      onPress={handlePress}
      {...keyboardProps}
      {...props}
    />
  );
}
