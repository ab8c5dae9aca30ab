// A row that asks to be deleted when it is swiped left.
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../primitives/Icon';

interface SwipeToDeleteProps {
  onDelete(): void;
  /** A mouse swipe ends in a press, which the row must ignore while `isSwiping` is true. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeRoot({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

function renderDeleteAction() {
  return (
    <View aria-hidden className="ml-2 w-[80px] items-center justify-center rounded-card bg-loss">
      <Icon name="trash" color="page" size={20} />
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
