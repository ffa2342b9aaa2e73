import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { use, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { TenantOverview, UserFilter } from '@/types/tenant';
import { compareNames } from '@/utils/compareNames';
import { filterUsers } from '@/utils/tenant/filterUsers';
import { TenantGroups } from './TenantGroups';
import { TenantSettingsCard } from './TenantSettingsCard';
import { TenantUserRow } from './TenantUserRow';

const MIN_SEARCHABLE_USER_COUNT = 10;
const EMPTY_FILTER: UserFilter = { searchText: '' };
/** By default FlashList scrolls to follow a visible row, which moves when the filter changes. */
const FIXED_SCROLL_OFFSET = { disabled: true };
/** Keeps the first two results between the search field and the keyboard. */
const RESULT_CLEARANCE = 170;

function SearchScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={RESULT_CLEARANCE} />;
}

interface TenantPanelProps {
  overview: TenantOverview;
  isStale: boolean;
  onRefresh: () => Promise<unknown>;
}

export function TenantPanel({ overview, isStale, onRefresh }: TenantPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomPadding } = use(ScreenLayoutContext);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const refreshProps = usePullToRefresh(onRefresh);
  const { settings, groups, users } = overview;
  const sortedGroups = useMemo(() => [...groups].sort(compareNames), [groups]);
  const sortedUsers = useMemo(
    () => [...users].sort((left, right) => compareNames(left.name, right.name)),
    [users],
  );
  const matchingUsers = useMemo(() => filterUsers(sortedUsers, filter), [sortedUsers, filter]);

  const header = (
    <View style={styles.header}>
      {isStale && <Banner tone="warning" icon={CloudOff} message={t('tenant.refreshFailed')} />}
      <Banner tone="info" icon={Lock} message={t('tenant.readOnly')} />
      <TenantSettingsCard settings={settings} />
      <TenantGroups
        groups={sortedGroups}
        selectedGroup={filter.group}
        onSelect={(group) => setFilter({ ...filter, group })}
      />
      <SectionHeader title={t('tenant.users.title')} count={matchingUsers.length} />
      {users.length >= MIN_SEARCHABLE_USER_COUNT && (
        <SearchField
          label={t('tenant.users.search')}
          placeholder={t('tenant.users.search')}
          value={filter.searchText}
          onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={matchingUsers}
      keyExtractor={(user) => user.id}
      renderItem={({ item, index }) => (
        <TenantUserRow
          user={item}
          tenantGroupCount={groups.length}
          isFirst={index === 0}
          isLast={index === matchingUsers.length - 1}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          title={t('tenant.users.noMatchTitle')}
          action={{ label: t('tenant.users.clearFilters'), onPress: () => setFilter(EMPTY_FILTER) }}
        />
      }
      renderScrollComponent={SearchScrollView}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
