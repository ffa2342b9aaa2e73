import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { RegisterField } from '@/hooks/taskDetail/useScrollToField';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { TemplateField } from '@/types/api';

interface FieldGridProps {
  fields: TemplateField[];
  renderField: (field: TemplateField) => ReactNode;
  registerField?: RegisterField;
}

/** Lays out template fields one per row. Adjacent number fields share a row where there is room. */
export function FieldGrid({ fields, renderField, registerField }: FieldGridProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.grid}>
      {fields.map((field) => (
        <View
          key={field.key}
          ref={registerField?.(`fields.${field.key}`)}
          style={field.inputType === 'number' && !isNarrowScreen ? styles.halfCell : styles.fullCell}
        >
          {renderField(field)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  fullCell: { width: '100%', gap: 6 },
  halfCell: { width: '40%', flexGrow: 1, gap: 6 },
});
