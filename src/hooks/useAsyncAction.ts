// Runs one asynchronous action at a time, and keeps the message of its failure.
import { useRef, useState } from 'react';

export function useAsyncAction() {
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunning = useRef(false);

  async function runAction(
    action: () => Promise<unknown>,
    describeFailure: (error: unknown) => string,
  ) {
    if (isRunning.current) return;
    isRunning.current = true;
    setErrorMessage(undefined);
    await action().catch((error: unknown) => setErrorMessage(describeFailure(error)));
    isRunning.current = false;
  }

  return { runAction, errorMessage };
}
