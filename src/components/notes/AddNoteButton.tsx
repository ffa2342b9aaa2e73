import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface AddNoteButtonProps {
  /** At large text, shows the label instead of the icon. For a button that may have a line to itself. */
  keepsLabel?: boolean;
  onPress: () => void;
}

export function AddNoteButton({ keepsLabel = false, onPress }: AddNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      variant="secondary"
      icon={isNarrowScreen ? undefined : NotebookPen}
      largeTextIcon={keepsLabel ? undefined : NotebookPen}
      label={t('taskDetail.notes.add')}
      onPress={onPress}
    />
  );
}
