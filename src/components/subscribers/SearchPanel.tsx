import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSearch } from '@/hooks/subscribers/useSearch';
import { useIsOffline, useProfile } from '@/hooks/useAccount';
import type { SearchSource } from '@/services/subscribers/subscriberQueries';
import { MAX_RESULT_COUNT } from '@/utils/subscribers/searchText';

interface SearchPanelProps<Item> {
  source: SearchSource<Item>;
  /** Selects the strings. */
  subject: 'subscribers' | 'orders';
  autoFocus?: boolean;
  /** Returns a row with a `key`. */
  renderRow: (item: Item, query: string) => ReactElement;
  /** Shown before the user types. */
  children: ReactNode;
}

/** A search box above its scrolling results. It fills the body of a screen. */
export function SearchPanel<Item>({
  source,
  subject,
  autoFocus,
  renderRow,
  children,
}: SearchPanelProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { searchLength } = useProfile().tenant.limits;
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const query = text.trim();
  const isTooLong = query.length > searchLength;
  const isSearching = query !== '' && !isTooLong;
  const { data: result, isError, refetch } = useSearch(source, isSearching ? query : '');
  const refreshProps = usePullToRefresh(refetch);
  const isFromCache = isSearching && result ? result.isFromCache : isOffline;

  function renderContent(): ReactNode {
    if (query === '') return children;
    if (isTooLong)
      return (
        <Banner
          tone="warning"
          icon={Info}
          message={t('subscribers.search.tooLong', { limit: searchLength })}
        />
      );
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (result?.items.length) {
      return (
        <>
          <ListCard>{result.items.map((item) => renderRow(item, result.query))}</ListCard>
          {result.items.length === MAX_RESULT_COUNT && (
            <Text variant="metadata" color="textMuted" style={styles.limitHint}>
              {t('subscribers.search.limitHint', { limit: MAX_RESULT_COUNT })}
            </Text>
          )}
        </>
      );
    }
    if (result?.query !== query) return <SkeletonRows />;
    const outcome = isFromCache ? 'noCachedMatch' : 'noMatch';
    return (
      <EmptyState
        icon={SearchX}
        title={t(`${subject}.search.${outcome}.title`)}
        message={t(`${subject}.search.${outcome}.message`)}
      />
    );
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          autoFocus={autoFocus}
          label={t(`${subject}.search.label`)}
          placeholder={t(`${subject}.search.placeholder`)}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScreenScrollView
        {...(isSearching && refreshProps)}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {isFromCache && <Banner tone="warning" icon={CloudOff} message={t(`${subject}.search.fromCache`)} />}
        {renderContent()}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.tiny },
  results: { gap: SPACING.small, paddingTop: SPACING.small },
  limitHint: { textAlign: 'center' },
});
