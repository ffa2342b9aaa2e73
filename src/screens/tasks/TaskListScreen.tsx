import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileButton } from '@/components/account/ProfileButton';
import { SessionRenewalBanner } from '@/components/account/SessionRenewalBanner';
import { HomeBanners } from '@/components/queue/HomeBanners';
import { DateChip } from '@/components/tasks/DateChip';
import { DateFilterSheet } from '@/components/tasks/DateFilterSheet';
import { DayProgress } from '@/components/tasks/DayProgress';
import { OrphanedDraftBanners } from '@/components/tasks/OrphanedDraftBanners';
import { StatusChips } from '@/components/tasks/StatusChips';
import { TaskList } from '@/components/tasks/TaskList';
import { TaskListEmptyState } from '@/components/tasks/TaskListEmptyState';
import { Banner } from '@/components/ui/Banner';
import { ChipRow } from '@/components/ui/ChipRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useTaskFilters } from '@/hooks/tasks/useTaskFilters';
import { useTaskList } from '@/hooks/tasks/useTaskList';
import { useTenantClock } from '@/hooks/useTenantClock';
import { formatDate } from '@/utils/dates';
import { buildListItems, filterByStatus } from '@/utils/tasks/taskListRules';

export function TaskListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useTenantClock();
  const filters = useTaskFilters(clock.today);
  const { state, entries, nextTask, isRefreshing, refresh } = useTaskList(filters.date, clock);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  function openTask(taskId: string): void {
    navigation.navigate('TaskDetail', { taskId });
  }

  const header = (
    <View style={styles.header}>
      <HomeBanners />
      <SessionRenewalBanner clock={clock} />
      <OrphanedDraftBanners onOpenTask={openTask} />
      {filters.isToday && state === 'ready' && (
        <DayProgress entries={entries} nextTask={nextTask} clock={clock} onOpenTask={openTask} />
      )}
      <ChipRow>
        <DateChip date={filters.date} today={clock.today} onPress={() => setIsDateSheetOpen(true)} />
        <StatusChips entries={entries} status={filters.status} onChange={filters.setStatus} />
      </ChipRow>
      {state !== 'ready' && entries.length > 0 && (
        <Banner tone="neutral" icon={Info} message={t('tasks.unavailable.partialDate')} />
      )}
    </View>
  );

  return (
    <TabScreen
      kicker={formatDate(filters.date, 'longDate')}
      title={t('navigation.tasks')}
      trailing={<ProfileButton onPress={() => navigation.navigate('Home', { screen: 'More' })} />}
    >
      <TaskList
        items={buildListItems(filterByStatus(entries, filters.status))}
        clock={clock}
        header={header}
        emptyState={
          <TaskListEmptyState
            state={state}
            filters={filters}
            hasHiddenTasks={entries.length > 0}
            onRetry={refresh}
          />
        }
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onOpenTask={openTask}
      />
      <DateFilterSheet
        visible={isDateSheetOpen}
        date={filters.date}
        today={clock.today}
        onSelect={filters.setDate}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
