import { FlashList } from '@shopify/flash-list';
import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import type { TenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import type { TaskListItem } from '@/utils/tasks/taskListRules';
import { TaskRow } from './TaskRow';

/** By default FlashList scrolls to follow a visible row, which moves when its status changes. */
const FIXED_SCROLL_OFFSET = { disabled: true };
/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

interface TaskListProps {
  items: TaskListItem[];
  clock: TenantClock;
  header: ReactElement;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenTask: (taskId: string) => void;
}

export function TaskList({
  items,
  clock,
  header,
  emptyState,
  isRefreshing,
  onRefresh,
  onOpenTask,
}: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useTabBarClearance();
  // The rows below the screen mount at low priority, once the visible ones show.
  const [drawDistance, setDrawDistance] = useState(0);

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.type === 'header' ? (
          <SectionHeader title={t(`tasks.status.${item.status}`)} count={item.taskCount} />
        ) : (
          <TaskRow
            task={item.record}
            unsentChanges={item.unsentChanges}
            clock={clock}
            onPress={() => onOpenTask(item.record.id)}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'header' ? item.status : item.record.id)}
      getItemType={(item) => item.type}
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      // The header opens a sheet with a text field, whose touches bubble through this list.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.textMuted} />
      }
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.small },
});
