import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { Card } from './Card';

/** A card with a divider between its direct children, which bring their own vertical padding. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: 2 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
