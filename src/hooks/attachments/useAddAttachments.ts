import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { MediaSource } from '@/services/platform/MediaPicker';
import type { AttachmentParent, Refusal } from '@/types/attachments';

export type CameraSheetState = 'closed' | 'choosing' | 'denied';

export interface AttachmentAdder {
  cameraSheet: CameraSheetState;
  setCameraSheet(state: CameraSheetState): void;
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
  const [cameraSheet, setCameraSheet] = useState<CameraSheetState>('closed');
  const [preparingCount, setPreparingCount] = useState(0);

  async function addFiles(source: MediaSource): Promise<Refusal[]> {
    const usesCamera = source === 'photo' || source === 'video';
    if (usesCamera && !(await mediaPicker.requestCameraPermission())) {
      setCameraSheet('denied');
      return [];
    }
    // The sheet closes only afterwards: iOS cannot present a picker while it dismisses a modal.
    const files = await attachmentImporter.pickFiles(parent, source).finally(() => setCameraSheet('closed'));
    setPreparingCount(files.length);
    return (await attachmentImporter.importFiles(parent, files)).refusals;
  }

  const mutation = useMutation({ mutationFn: addFiles, onSettled: () => setPreparingCount(0) });
  return {
    cameraSheet,
    setCameraSheet,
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
