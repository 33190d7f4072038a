import { useEffect, useRef } from 'react';

/** Calls onChange when condition turns from false to true, and not when it starts as true. */
export function useBecameTrue(condition: boolean, onChange: () => void): void {
  const previousCondition = useRef(condition);
  useEffect(() => {
    if (condition && !previousCondition.current) onChange();
    previousCondition.current = condition;
  }, [condition, onChange]);
}
