import type { ReactElement } from 'react';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { LeftoverInput } from './LeftoverInput';
import { ReadOnlyFields } from './ReadOnlyFields';
import { ReadOnlyTaskFooter } from './ReadOnlyTaskFooter';
import { TaskActivity } from './TaskActivity';
import { TaskFrame } from './TaskFrame';
import { TaskLinks } from './TaskLinks';
import { TaskOverview } from './TaskOverview';
import { TaskStateBanner } from './TaskStateBanner';

interface ReadOnlyTaskProps {
  view: RecordView<Task>;
  isStatusChanging: boolean;
  /** The input of an open sheet is not leftover input. */
  isSheetOpen: boolean;
  onAddNote: () => void;
}

/** A task that is completed, cancelled, someone else's, or blocked by a failed or unconfirmed change. */
export function ReadOnlyTask({
  view,
  isStatusChanging,
  isSheetOpen,
  onAddNote,
}: ReadOnlyTaskProps): ReactElement {
  const { record: task, blockingChange } = view;
  return (
    <TaskFrame
      task={task}
      footer={
        !blockingChange && (
          <ReadOnlyTaskFooter view={view} isStatusChanging={isStatusChanging} onAddNote={onAddNote} />
        )
      }
    >
      <ScreenScrollView>
        {blockingChange && <BlockingChangeBanner change={blockingChange} />}
        <TaskStateBanner view={view} />
        {!isSheetOpen && (
          <LeftoverInput task={task} isBlocked={blockingChange !== undefined} onAddNote={onAddNote} />
        )}
        <TaskOverview task={task} />
        <ReadOnlyFields view={view} />
        <TaskActivity task={task} />
        <TaskLinks task={task} />
      </ScreenScrollView>
    </TaskFrame>
  );
}
