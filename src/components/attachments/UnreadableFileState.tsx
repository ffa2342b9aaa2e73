import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { KIND_ICONS } from './kindIcons';

/** Replaces the preview of a file that the phone cannot decode. */
export function UnreadableFileState({ kind }: { kind: 'photo' | 'video' }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={KIND_ICONS[kind]}
        tone="danger"
        title={t(`attachments.preview.unreadableTitle.${kind}`)}
        message={t('attachments.preview.unreadableMessage')}
      />
    </ScreenScrollView>
  );
}
