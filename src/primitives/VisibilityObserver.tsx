// Reports whether its content is wholly inside the viewport of the surrounding form.
import { use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormContext } from './formController';

interface VisibilityObserverProps {
  onChange(isVisible: boolean): void;
  children: ReactNode;
}

export function VisibilityObserver({ onChange, children }: VisibilityObserverProps) {
  const form = use(FormContext);
  const viewRef = useRef<View>(null);
  const measureVisibility = useCallback(() => {
    if (!viewRef.current) return;
    form?.measureOverflow(viewRef.current, (above, below) => onChange(above <= 0 && below <= 0));
  }, [form, onChange]);
  useEffect(() => form?.subscribeToViewport(measureVisibility), [form, measureVisibility]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
