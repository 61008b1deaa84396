import { useState } from 'react';

/** Wraps `action` so that a press is ignored while it runs; a second system picker would reject. */
export function useExclusiveAction(action: () => unknown): {
  isRunning: boolean;
  runAction: () => Promise<void>;
} {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await action();
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
