import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  trailing?: ReactNode;
}

export function SectionHeader({ title, count, trailing }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SplitRow trailing={trailing}>
        <Text variant="overline" color="textMuted" role="heading">
          {count === undefined ? title : t('common.sectionWithCount', { title, itemCount: count })}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: SPACING.tiny, paddingLeft: SPACING.tiny },
});
