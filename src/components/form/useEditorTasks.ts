import { createContext, useCallback, useState } from 'react';

type TrackTask = (task: Promise<void>) => void;

/** Registers work that will still change the enclosing editor's values. `task` must not reject. */
export const TrackEditorTaskContext = createContext<TrackTask | null>(null);

export function useEditorTasks(): { pendingTasks: Promise<void>[]; trackTask: TrackTask } {
  const [pendingTasks, setPendingTasks] = useState<Promise<void>[]>([]);
  const trackTask = useCallback<TrackTask>((task) => {
    setPendingTasks((tasks) => [...tasks, task]);
    void task.then(() => setPendingTasks((tasks) => tasks.filter((other) => other !== task)));
  }, []);
  return { pendingTasks, trackTask };
}
