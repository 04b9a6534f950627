import { useRef, useState } from 'react';

import { showErrorToast } from '@/app/components/toast';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';
import { useAppRuntime } from '@/app/runtime/runtime-context';

export type ActionHandler = () => void | Promise<unknown>;

export interface Action {
  runAction: () => void;
  isRunning: boolean;
}

/** Ignores taps while an async `handler` runs, and shows its failure as a toast. */
export function useAction(handler: ActionHandler): Action {
  const { crashReporter } = useAppRuntime().device;
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isLocked = useRef(false);

  async function awaitResult(result: Promise<unknown>): Promise<void> {
    isLocked.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      showErrorToast(error);
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  function runAction(): void {
    if (isLocked.current) return;
    const result = handler();
    if (result instanceof Promise) void awaitResult(result);
  }

  return { runAction, isRunning };
}
