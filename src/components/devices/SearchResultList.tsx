import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';
import { SEARCH_RESULT_LIMIT, type DeviceSearchResult } from '@/services/devices/deviceQueries';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { startsWithQuery, type SearchableDevice } from '@/utils/devices/rankDevices';
import type { TextRange } from '@/utils/textRanges';
import { AvailabilityPill } from './AvailabilityPill';
import { DeviceRow } from './DeviceRow';
import { SerialText } from './SerialText';

/** Returns the range of `text` in which `query` matches the start of `value`, a part of that text. */
function findMatchRanges(text: string, value: string | null | undefined, query: string): TextRange[] {
  if (!value || !startsWithQuery(value, query)) return [];
  const startIndex = text.lastIndexOf(value);
  return [[startIndex, startIndex + query.length]];
}

interface SearchResultRowProps {
  device: SearchableDevice;
  query: string;
  target: DeviceTarget;
}

function SearchResultRow({ device, query, target }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { devicesPerTask } = useProfile().tenant.limits;
  const { serial, model, kind, accountNo } = device;
  const reason = target.getUnavailableReason(device);
  const modelText =
    kind === 'ONT' ? model : t('devices.kindAndModel', { kind: t(`devices.kind.${kind}`), model });
  const details = accountNo ? t('devices.search.withAccount', { details: modelText, accountNo }) : modelText;

  return (
    <DeviceRow
      device={device}
      title={<SerialText serial={serial} ranges={findMatchRanges(serial, serial, query)} />}
      subtitle={
        <>
          <HighlightedText
            variant="metadata"
            color="textMuted"
            text={details}
            ranges={[
              ...findMatchRanges(modelText, model, query),
              ...findMatchRanges(details, accountNo, query),
            ]}
          />
          {(reason === 'reserved' || reason === 'limitReached') && (
            <Text variant="metadata" color="warning">
              {t(`devices.unavailable.${reason}.message`, { limit: devicesPerTask })}
            </Text>
          )}
        </>
      }
      trailing={
        <AvailabilityPill isSelected={target.isSelected(device)} reason={reason} unavailableTone="neutral" />
      }
      disabled={reason !== undefined}
      onPress={() => target.selectDevice(device)}
    />
  );
}

interface SearchResultListProps {
  result: DeviceSearchResult;
  target: DeviceTarget;
}

export function SearchResultList({
  result: { query, devices },
  target,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const sections = [
    { title: t('devices.search.onts'), devices: devices.filter(({ kind }) => kind === 'ONT') },
    { title: t('devices.search.otherDevices'), devices: devices.filter(({ kind }) => kind !== 'ONT') },
  ].filter((section) => section.devices.length > 0);

  return (
    <>
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <ListCard>
            {section.devices.map((device) => (
              <SearchResultRow key={device.id} device={device} query={query} target={target} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {devices.length === SEARCH_RESULT_LIMIT && (
        <Text variant="metadata" color="textMuted" style={styles.limitHint}>
          {t('devices.search.limitHint', { limit: SEARCH_RESULT_LIMIT })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ limitHint: { textAlign: 'center' } });
