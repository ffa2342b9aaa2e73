import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { MediaSource } from '@/services/platform/MediaPicker';
import type { AttachmentParent, Refusal } from '@/types/attachments';

export type CameraPanelState = 'closed' | 'choosing' | 'denied';

export interface AttachmentAdder {
  cameraPanel: CameraPanelState;
  setCameraPanel(state: CameraPanelState): void;
  addFiles(source: MediaSource): void;
  /** The source that is open, or whose files are being prepared. */
  busySource: MediaSource | undefined;
  /** How many files are being prepared. */
  preparingCount: number;
  refusals: Refusal[];
  hasFailed: boolean;
  clearOutcome(): void;
}

export function useAddAttachments(parent: AttachmentParent): AttachmentAdder {
  const { mediaPicker } = useServices();
  const { attachmentImporter } = useAccount();
  const [cameraPanel, setCameraPanel] = useState<CameraPanelState>('closed');
  const [preparingCount, setPreparingCount] = useState(0);

  async function addFiles(source: MediaSource): Promise<Refusal[]> {
    const usesCamera = source === 'photo' || source === 'video';
    if (usesCamera && !(await mediaPicker.requestCameraPermission())) {
      setCameraPanel('denied');
      return [];
    }
    setCameraPanel('closed');
    const files = await attachmentImporter.pickFiles(parent, source);
    setPreparingCount(files.length);
    return (await attachmentImporter.importFiles(parent, files)).refusals;
  }

  const mutation = useMutation({ mutationFn: addFiles, onSettled: () => setPreparingCount(0) });
  return {
    cameraPanel,
    setCameraPanel,
    addFiles(source) {
      if (!mutation.isPending) mutation.mutate(source);
    },
    busySource: mutation.isPending ? mutation.variables : undefined,
    preparingCount,
    refusals: mutation.data ?? [],
    hasFailed: mutation.isError,
    clearOutcome: mutation.reset,
  };
}
