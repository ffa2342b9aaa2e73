import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { GroupFilter, SelectedGroup } from '@/hooks/events/useGroupFilter';
import { GroupOption } from './GroupOption';
import { GroupOptionList } from './GroupOptionList';

/** The limit of `GET /events`. */
const MAX_SELECTED_GROUP_COUNT = 100;

interface GroupFilterSheetProps {
  visible: boolean;
  filter: GroupFilter;
  onClose: () => void;
}

export function GroupFilterSheet({ visible, filter, onClose }: GroupFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { groups, selectedGroups = [] } = filter;
  const [draft, setDraft] = useState<SelectedGroup[]>();
  const checkedGroups = draft ?? selectedGroups;
  const isAtLimit = checkedGroups.length >= MAX_SELECTED_GROUP_COUNT;
  const isChecked = (group: SelectedGroup): boolean => checkedGroups.some(({ id }) => id === group.id);
  const eventCount = (groups ?? [])
    .filter((group) => checkedGroups.length === 0 || isChecked(group))
    .reduce((sum, group) => sum + group.eventCount, 0);

  function toggleGroup(group: SelectedGroup): void {
    setDraft(
      isChecked(group) ? checkedGroups.filter(({ id }) => id !== group.id) : [...checkedGroups, group],
    );
  }

  function closeSheet(): void {
    setDraft(undefined);
    onClose();
  }

  function applySelection(selection: SelectedGroup[]): void {
    filter.selectGroups(selection);
    closeSheet();
  }

  function getMessage(): string | undefined {
    if (isAtLimit) return t('events.filter.limit', { limit: MAX_SELECTED_GROUP_COUNT });
    return groups?.length === 0 ? t('events.filter.noGroups') : undefined;
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('events.filter.title')}
      message={getMessage()}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('events.filter.allGroups')}
            onPress={() => applySelection([])}
          />
          <Button
            label={t('events.filter.apply', { count: eventCount })}
            onPress={() => applySelection(checkedGroups)}
          />
        </ButtonRow>
      }
    >
      {!groups && !filter.hasLoadFailed && <SkeletonRows />}
      {!groups && filter.hasLoadFailed && (
        <Banner
          tone="warning"
          icon={RotateCw}
          message={t('events.filter.unavailable')}
          onPress={filter.reloadGroups}
        />
      )}
      {groups && (
        <GroupOptionList
          groups={groups}
          renderOption={(group) => (
            <GroupOption
              key={group.id}
              group={group}
              isChecked={isChecked(group)}
              disabled={isAtLimit && !isChecked(group)}
              onPress={() => toggleGroup(group)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
