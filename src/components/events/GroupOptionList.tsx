import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { EventGroup } from '@/types/events';
import { foldText } from '@/utils/subscribers/searchText';

const MIN_SEARCHABLE_GROUP_COUNT = 9;
/** The sheet mounts every row that it lists. */
const MAX_LISTED_GROUP_COUNT = 30;

interface GroupOptionListProps {
  groups: EventGroup[];
  /** Returns a row with a `key`. */
  renderOption: (group: EventGroup) => ReactElement;
}

/** Lists the groups, with a search box if there are many. */
export function GroupOptionList({ groups, renderOption }: GroupOptionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const foldedQuery = foldText(searchText.trim());
  const matchingGroups = groups.filter(({ name }) => foldText(name).includes(foldedQuery));

  function getHint(): string | undefined {
    if (matchingGroups.length > MAX_LISTED_GROUP_COUNT)
      return t('events.filter.limitHint', {
        limit: MAX_LISTED_GROUP_COUNT,
        groupCount: matchingGroups.length,
      });
    return matchingGroups.length === 0 && foldedQuery !== '' ? t('events.filter.noMatch') : undefined;
  }

  const hint = getHint();
  return (
    <>
      {groups.length >= MIN_SEARCHABLE_GROUP_COUNT && (
        <SearchField
          label={t('events.filter.searchLabel')}
          placeholder={t('events.filter.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {hint && (
        <Text variant="metadata" color="textMuted">
          {hint}
        </Text>
      )}
      <View style={styles.options}>{matchingGroups.slice(0, MAX_LISTED_GROUP_COUNT).map(renderOption)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.tiny },
});
