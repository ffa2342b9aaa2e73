import { useState } from 'react';
import type { TaskStatus } from '@/utils/tasks/taskListRules';

export interface TaskFilters {
  date: string;
  isToday: boolean;
  /** Undefined selects every status. */
  status: TaskStatus | undefined;
  setDate(date: string): void;
  resetDate(): void;
  setStatus(status: TaskStatus | undefined): void;
}

export function useTaskFilters(today: string): TaskFilters {
  // Today is stored as undefined, so that the list moves on at midnight.
  const [otherDate, setOtherDate] = useState<string>();
  const [status, setStatus] = useState<TaskStatus>();
  const date = otherDate ?? today;

  function setDate(selectedDate: string): void {
    setOtherDate(selectedDate === today ? undefined : selectedDate);
    // The selected status chip may be scrolled out of view, where it would hide the new day's tasks unnoticed.
    setStatus(undefined);
  }

  return {
    date,
    isToday: date === today,
    status,
    setDate,
    resetDate: () => setDate(today),
    setStatus,
  };
}
