import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { listUploads } from '@/database/attachmentQueries';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { AttachmentView } from '@/types/attachments';

/** Lists the files that have left the queue and are not yet confirmed. */
export function useUploads(): UseQueryResult<AttachmentView[]> {
  return useLocalQuery('records', ['uploads'], listUploads);
}

/** Renders again only for the progress of `attachment`. */
export function useUploadProgress(attachment: AttachmentView): { isSending: boolean; sentBytes: number } {
  const { progress } = useAccount().uploadWorker;
  const liveBytes = useSyncExternalStore(progress.subscribe, () => {
    const upload = progress.getValue();
    return upload?.id === attachment.id ? upload.sentBytes : undefined;
  });
  return { isSending: liveBytes !== undefined, sentBytes: liveBytes ?? attachment.sentBytes };
}
