import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listAttachmentViews } from '@/services/uploads/attachmentViews';
import type { AttachmentParent, AttachmentView } from '@/types/attachments';

export interface AttachmentList {
  attachments: AttachmentView[];
  /** Only with `success` are `attachments` known to be all that the record has. */
  status: 'pending' | 'error' | 'success';
  refetch(): Promise<unknown>;
}

/** Shows what the phone holds at once, and adds the server's list when it arrives. */
export function useAttachments(parent: AttachmentParent): AttachmentList {
  const { attachmentDownloader } = useAccount();
  const localQuery = useLocalQuery('records', ['attachments', parent.id], (sql) =>
    listAttachmentViews(sql, parent),
  );
  const remoteQuery = useQuery({
    queryKey: ['remote', 'attachments', parent.id],
    queryFn: () => attachmentDownloader.fetchList(parent),
  });

  const attachments = localQuery.data ?? [];
  // The local query reads the fetched rows a moment after they are stored.
  const remoteStatus = attachments.length < (remoteQuery.data ?? 0) ? 'pending' : remoteQuery.status;

  return {
    attachments,
    status: localQuery.isSuccess ? remoteStatus : localQuery.status,
    refetch: () => Promise.all([localQuery.refetch(), remoteQuery.refetch()]),
  };
}
