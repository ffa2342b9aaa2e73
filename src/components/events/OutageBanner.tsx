import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useOutage } from '@/hooks/events/useOutages';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { NetworkEvent } from '@/types/events';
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
  const time = clock.formatDateTime(outage.occurredAt);
  return (
    <>
      <Banner
        tone="danger"
        icon={getEventIcon(outage)}
        message={t('events.outageBanner', { group: outage.groupName, time })}
        onPress={() => setIsSheetOpen(true)}
      />
      <EventSheet visible={isSheetOpen} event={outage} clock={clock} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
