import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useOutage } from '@/hooks/events/useOutages';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { NetworkEvent } from '@/types/events';
import { formatTime, getDateInZone, getDayOffset } from '@/utils/dates';
import { getEventIcon } from './eventAppearance';
import { EventSheet } from './EventSheet';

/** Renders nothing unless the group has an uncleared outage. */
export function OutageBanner({ groupId }: { groupId: string | null }): ReactElement | null {
  const outage = useOutage(groupId);
  return outage ? <OutageNotice key={outage.id} outage={outage} /> : null;
}

function OutageNotice({ outage }: { outage: NetworkEvent }): ReactElement {
  const { t } = useTranslation();
  const clock = useTenantClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { groupName: group, occurredAt } = outage;
  const isFromYesterday = getDayOffset(getDateInZone(occurredAt, clock.timeZone), clock.today) === -1;
  const message = isFromYesterday
    ? t('events.outageBannerYesterday', { group, time: formatTime(occurredAt, clock.timeZone) })
    : t('events.outageBanner', { group, time: clock.formatDateTime(occurredAt) });
  return (
    <>
      <Banner
        tone="danger"
        icon={getEventIcon(outage)}
        message={message}
        onPress={() => setIsSheetOpen(true)}
      />
      <EventSheet visible={isSheetOpen} event={outage} clock={clock} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
