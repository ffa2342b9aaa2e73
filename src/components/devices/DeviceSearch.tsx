import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SIZES, SPACING } from '@/constants/theme';
import { useDeviceSearch } from '@/hooks/devices/useDeviceSearch';
import { useLabelInput } from '@/hooks/devices/useLabelInput';
import { useLabelReader } from '@/hooks/devices/useLabelReader';
import { useProfile } from '@/hooks/useAccount';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { LabelResultList } from './LabelResultList';
import { SearchResultList } from './SearchResultList';

interface DeviceSearchProps {
  target: DeviceTarget;
  isStockOnly: boolean;
  onScan: () => void;
  /** Shown above the results. */
  children?: ReactNode;
}

/** Searches by prefix as the user types. Enter, which ends a keyboard-wedge scan, selects only an exact match. */
export function DeviceSearch({ target, isStockOnly, onScan, children }: DeviceSearchProps): ReactElement {
  const { t } = useTranslation();
  const { searchLength } = useProfile().tenant.limits;
  const input = useLabelInput();
  const { results: labelResults, readLabel } = useLabelReader(target);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const query = input.text.trim();
  const isTooLong = query.length > searchLength;
  const search = useDeviceSearch(isTooLong ? '' : query, isStockOnly);

  function changeText(text: string): void {
    setIsSubmitted(false);
    input.changeText(text);
  }

  function submitText(): void {
    readLabel(input.endPayload());
    setIsSubmitted(true);
  }

  function resumeTyping(): void {
    input.endPayload();
    setIsSubmitted(false);
  }

  function renderResults(): ReactElement {
    const labelResult = labelResults.find(({ payload }) => payload === query);
    const matches = search.data?.devices.length ? search.data : undefined;
    const foundLabels = labelResults.filter(({ lookup }) => lookup.status === 'found');

    if (query === '' && foundLabels.length > 0)
      return <LabelResultList results={foundLabels} target={target} />;
    if (query === '') {
      const message = t(isStockOnly ? 'devices.search.stockPrompt' : 'devices.search.prompt');
      return <EmptyState icon={PackageSearch} title={t('devices.search.promptTitle')} message={message} />;
    }
    if (labelResult?.lookup.status === 'found')
      return <LabelResultList results={foundLabels} target={target} />;
    if (labelResult && !matches) return <LabelResultList results={[labelResult]} target={target} />;
    if (isTooLong)
      return (
        <Banner
          alert
          tone="warning"
          icon={Info}
          message={t('devices.search.tooLong', { limit: searchLength })}
        />
      );
    if (search.isError) return <ErrorState onRetry={() => void search.refetch()} />;
    if (matches) return <SearchResultList result={matches} target={target} />;
    if (search.data?.query !== query) return <SkeletonRows />;
    return (
      <EmptyState
        icon={SearchX}
        title={t(
          isStockOnly || search.data.isFromCache ? 'devices.search.noStockMatch' : 'devices.search.noMatch',
        )}
        message={t('devices.search.noMatchMessage')}
        action={{ label: t('devices.search.lookUp'), onPress: submitText }}
      />
    );
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          autoFocus
          label={t('devices.search.label')}
          placeholder={t(isStockOnly ? 'devices.search.stockPlaceholder' : 'devices.search.placeholder')}
          value={input.text}
          // The input keeps the focus with its text selected, so that the next wedge scan replaces that text.
          blurOnSubmit={false}
          selection={isSubmitted ? { start: 0, end: input.text.length } : undefined}
          onPressIn={resumeTyping}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          style={styles.searchField}
        />
        <IconButton
          icon={ScanBarcode}
          variant="primary"
          label={t('devices.scanner.title')}
          onPress={onScan}
          style={styles.scanButton}
        />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.results}>
        {children}
        {input.wasWifiDropped && (
          <Banner alert tone="info" icon={Info} message={t('devices.label.wifiTyped')} />
        )}
        {search.data?.isFromCache && (
          <Banner tone="warning" icon={CloudOff} message={t('devices.search.fromCache')} />
        )}
        {renderResults()}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.tiny,
  },
  searchField: { flex: 1 },
  scanButton: { width: SIZES.input, height: SIZES.input },
  results: { gap: SPACING.small, paddingTop: SPACING.small },
});
