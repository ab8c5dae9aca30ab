// Loads a module on first use. Unlike React.lazy, it retries after a failure, and it renders
// without Suspense, whose fallback stays on screen for at least 300 ms.
import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';

export interface LazyModule<Exports> {
  exports: Exports | undefined;
  load(): Promise<Exports>;
}

export function createLazyModule<Exports>(
  importModule: () => Promise<Exports>,
): LazyModule<Exports> {
  const lazyModule: LazyModule<Exports> = {
    exports: undefined,
    load: async () => (lazyModule.exports ??= await importModule()),
  };
  return lazyModule;
}

/** Returns undefined while loading, and throws a failed load to the nearest error boundary. */
export function useLazyModule<Exports>(lazyModule: LazyModule<Exports>): Exports | undefined {
  const [{ exports, error }, setResult] = useState<{ exports?: Exports; error?: unknown }>({
    exports: lazyModule.exports,
  });
  useEffect(() => {
    if (exports) return;
    lazyModule.load().then(
      (loadedExports) => setResult({ exports: loadedExports }),
      (loadError: unknown) => setResult({ error: loadError }),
    );
  }, [lazyModule, exports]);
  if (error) throw error;
  return exports;
}

export function createLazyComponent<Exports, Props extends object>(
  lazyModule: LazyModule<Exports>,
  selectComponent: (exports: Exports) => ComponentType<Props>,
  fallback: ReactNode = null,
) {
  return function LazyExport(props: Props) {
    const loadedExports = useLazyModule(lazyModule);
    return loadedExports ? createElement(selectComponent(loadedExports), props) : fallback;
  };
}
