import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/utils/joinDetails';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

interface FieldProps extends Pick<ViewProps, 'style'> {
  label: string;
  /** The control must then carry `label` as its `aria-label`. */
  labelHidden?: boolean;
  required?: boolean;
  error?: string;
  children: ReactNode;
}

/** Puts a label above any control and its error below. */
export function Field({
  label,
  labelHidden = false,
  required,
  error,
  style,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && <FieldLabel label={label} required={required} />}
      {children}
      {error ? (
        <LiveRegion role="alert" announcement={joinDetails(label, error)} style={styles.error}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="notice" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </LiveRegion>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.tiny },
  errorText: { flex: 1 },
});
