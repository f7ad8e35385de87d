import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task is running. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that the first one causes.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
