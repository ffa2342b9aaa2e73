import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { hasProblemCode } from '@/services/api/errors';
import type { LocalFile } from '@/services/uploads/AttachmentDownloader';
import type { AttachmentView } from '@/types/attachments';

const MAX_THUMBNAIL_RETRIES = 3;

/** Returns nothing while the thumbnail loads, and if there is none. */
export function useThumbnailUri(attachment: AttachmentView): string | null | undefined {
  const { attachmentDownloader } = useAccount();
  return useQuery({
    queryKey: ['remote', 'thumbnail', attachment.id, attachment.state === 'uploaded'],
    queryFn: ({ signal }) => attachmentDownloader.loadThumbnail(attachment, signal),
    // The server renders a thumbnail shortly after the upload.
    retry: (retryCount, error) => hasProblemCode(error, 'not_found') && retryCount < MAX_THUMBNAIL_RETRIES,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** Downloads the file, unless the phone has it, for as long as the caller is mounted. */
export function useAttachmentContent(attachment: AttachmentView): {
  query: UseQueryResult<LocalFile>;
  receivedBytes: number;
} {
  const { attachmentDownloader } = useAccount();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const query = useQuery({
    // The file moves when its upload is confirmed.
    queryKey: ['remote', 'content', attachment.id, attachment.state === 'uploaded'],
    queryFn: ({ signal }) =>
      attachmentDownloader.loadContent(attachment, { signal, onProgress: setReceivedBytes }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { query, receivedBytes };
}
