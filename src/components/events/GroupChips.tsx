import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { SelectedGroup } from '@/hooks/events/useGroupFilter';

interface GroupChipsProps {
  selectedGroups: SelectedGroup[];
  onChange: (groups: SelectedGroup[]) => void;
  onOpenFilter: () => void;
  /** Chips that precede those of the groups. */
  children: ReactNode;
}

export function GroupChips({
  selectedGroups,
  onChange,
  onOpenFilter,
  children,
}: GroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = selectedGroups.length > 0;
  return (
    <ChipRow>
      {children}
      <Chip
        role="button"
        label={t('events.filter.allGroups')}
        trailingIcon={isFiltered ? undefined : ChevronDown}
        selected={!isFiltered}
        onPress={isFiltered ? () => onChange([]) : onOpenFilter}
      />
      {selectedGroups.map((group) => (
        <Chip
          key={group.id}
          role="button"
          selected
          label={group.name}
          aria-label={t('events.filter.removeGroup', { group: group.name })}
          trailingIcon={X}
          onPress={() => onChange(selectedGroups.filter(({ id }) => id !== group.id))}
        />
      ))}
    </ChipRow>
  );
}
