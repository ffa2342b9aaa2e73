import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';

interface UnconfirmedTextSheetProps {
  visible: boolean;
  /** Undefined unless the text was written from a task. */
  onAddNote: (() => void) | undefined;
  onClear: () => void;
  onKeep: () => void;
}

export function UnconfirmedTextSheet({
  visible,
  onAddNote,
  onClear,
  onKeep,
}: UnconfirmedTextSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onKeep}
      badge={<IconBadge icon={MessageSquareDashed} tone="warning" />}
      title={t('texts.composer.unknownTitle')}
      message={t('texts.composer.unknownMessage')}
      footer={
        <>
          <ButtonRow>
            <Button variant="secondary" label={t('texts.composer.keep')} onPress={onKeep} />
            <Button variant="secondary" label={t('texts.composer.clear')} onPress={onClear} />
          </ButtonRow>
          {onAddNote && <Button icon={NotebookPen} label={t('texts.composer.addNote')} onPress={onAddNote} />}
        </>
      }
    />
  );
}
