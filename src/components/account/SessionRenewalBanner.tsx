import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useSessionState } from '@/hooks/account/useSessionState';
import type { TenantClock } from '@/hooks/useTenantClock';
import { formatTime } from '@/utils/dates';
import { SessionRenewalSheet } from './SessionRenewalSheet';

const RENEWAL_WINDOW_MS = 2 * 60 * 60 * 1000;

/** Offers an early sign-in in the last two hours of the session. */
export function SessionRenewalBanner({ clock }: { clock: TenantClock }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSessionState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (session.status !== 'signed_in') return null;

  const { expiryTime } = session.credential;
  if (expiryTime - Date.parse(clock.now) > RENEWAL_WINDOW_MS) return null;
  const time = formatTime(new Date(expiryTime).toISOString(), clock.timeZone);
  return (
    <>
      <Banner
        tone="info"
        icon={Clock}
        message={t('account.renewal.banner', { time })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SessionRenewalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
