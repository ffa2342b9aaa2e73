import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface TenantGroupsProps {
  groups: string[];
  selectedGroup: string | undefined;
  onSelect: (group: string | undefined) => void;
}

export function TenantGroups({ groups, selectedGroup, onSelect }: TenantGroupsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('tenant.groups.title')} count={groups.length} />
      {groups.length === 0 ? (
        <Text color="textMuted" style={styles.emptyText}>
          {t('tenant.groups.empty')}
        </Text>
      ) : (
        <ChipRow>
          {groups.map((group) => (
            <Chip
              key={group}
              role="checkbox"
              label={group}
              selected={group === selectedGroup}
              onPress={() => onSelect(group === selectedGroup ? undefined : group)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingLeft: SPACING.tiny },
});
