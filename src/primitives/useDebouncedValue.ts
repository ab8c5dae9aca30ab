// Follows a value once it has stopped changing.
import { startTransition, useEffect, useState } from 'react';

/** The update is a transition, so typing can interrupt the render that it causes. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => startTransition(() => setDebouncedValue(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
}
