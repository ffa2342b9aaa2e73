import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { MediaSource } from '@/services/platform/MediaPicker';
import type { ImportResult } from '@/services/uploads/AttachmentImporter';
import type { IdentifiedFile } from '@/services/uploads/openPick';
import type { AttachmentParent, Refusal } from '@/types/attachments';

export type CameraPanelState = 'closed' | 'choosing' | 'denied';

interface AttachmentAdder {
  cameraPanel: CameraPanelState;
  setCameraPanel(state: CameraPanelState): void;
  addFiles(source: MediaSource): void;
  /** The source that is open, or whose files are being prepared. */
  busySource: MediaSource | undefined;
  /** How many files are being prepared. */
  preparingCount: number;
  refusals: Refusal[];
  /** Set while files that could not be stored can be added again. */
  retryFiles: (() => void) | undefined;
  hasFailed: boolean;
  clearOutcome(): void;
}

interface AddRequest {
  source: MediaSource;
  /** Set for a retry, which opens no picker. */
  unstoredFiles?: IdentifiedFile[];
}

export function useAddAttachments(parent: AttachmentParent): AttachmentAdder {
  const { mediaPicker } = useServices();
  const { attachmentImporter } = useAccount();
  const [cameraPanel, setCameraPanel] = useState<CameraPanelState>('closed');
  const [preparingCount, setPreparingCount] = useState(0);
  // `mutation.isPending` changes a render later, which a double tap can precede.
  const isAdding = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function pickFiles(source: MediaSource): Promise<IdentifiedFile[] | undefined> {
    const usesCamera = source === 'photo' || source === 'video';
    if (usesCamera && !(await mediaPicker.requestCameraPermission())) {
      setCameraPanel('denied');
      return undefined;
    }
    setCameraPanel('closed');
    return attachmentImporter.pickFiles(parent, source);
  }

  async function addFiles({ source, unstoredFiles }: AddRequest): Promise<ImportResult | undefined> {
    const files = unstoredFiles ?? (await pickFiles(source));
    if (!files) return undefined;
    setPreparingCount(files.length);
    const result = await attachmentImporter.importFiles(parent, files);
    if (!isMounted.current) attachmentImporter.backgroundResults.emit(result);
    return result;
  }

  const mutation = useMutation({
    mutationFn: addFiles,
    onSettled() {
      isAdding.current = false;
      setPreparingCount(0);
    },
  });

  function startAdding(request: AddRequest): void {
    if (isAdding.current) return;
    isAdding.current = true;
    mutation.mutate(request);
  }

  const { refusals = [], unstoredFiles = [] } = mutation.data ?? {};
  return {
    cameraPanel,
    setCameraPanel,
    addFiles: (source) => startAdding({ source }),
    busySource: mutation.isPending ? mutation.variables.source : undefined,
    preparingCount,
    refusals,
    retryFiles:
      mutation.isSuccess && unstoredFiles.length > 0
        ? () => startAdding({ source: mutation.variables.source, unstoredFiles })
        : undefined,
    hasFailed: mutation.isError,
    clearOutcome: mutation.reset,
  };
}
