import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  visible: boolean;
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  /** Shows a spinner on the confirm button. */
  loading?: boolean;
}

export function ConfirmDialog({
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive = false,
  loading,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      onClose={onCancel}
      badge={<IconBadge icon={icon} tone={destructive ? 'danger' : 'info'} />}
      footer={
        <ButtonRow style={styles.actions}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
            style={styles.action}
          />
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.tiny },
  action: { flexGrow: 1, minWidth: '40%' },
});
