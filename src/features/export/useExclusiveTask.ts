import { useRef, useState } from 'react';

interface ExclusiveTask<Name> {
  runningTask: Name | null;
  /** Does nothing while a task runs, so a double tap acts once. task must handle its own errors. */
  runTask: (name: Name, task: () => Promise<void>) => void;
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  // The second tap can arrive before the state has rendered.
  const isRunning = useRef(false);
  const [runningTask, setRunningTask] = useState<Name | null>(null);

  function runTask(name: Name, task: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTask(name);
    void task().finally(() => {
      isRunning.current = false;
      setRunningTask(null);
    });
  }

  return { runningTask, runTask };
}
