import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

interface FieldLabelProps {
  label: string;
  required?: boolean;
}

export function FieldLabel({ label, required = false }: FieldLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {required && (
        <Text variant="metadata" color="textMuted">
          {t('common.required')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
