import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  /** A string takes the row's text style; an element is rendered as given. */
  value: ReactNode;
  valueVariant?: 'body' | 'serial';
}

export function KeyValueRow({ label, value, valueVariant = 'body' }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      {typeof value === 'string' ? (
        <Text variant={valueVariant} style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.page,
    rowGap: SPACING.tiny,
    paddingVertical: 11,
  },
  value: { flexShrink: 1 },
});
