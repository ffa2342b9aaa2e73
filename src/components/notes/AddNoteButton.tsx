import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

export function AddNoteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      variant="secondary"
      icon={isNarrowScreen ? undefined : NotebookPen}
      largeTextIcon={NotebookPen}
      label={t('taskDetail.notes.add')}
      onPress={onPress}
    />
  );
}
