import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import type { TenantOverview } from '@/types/tenant';

const SWITCHES = ['messagingEnabled', 'singleSignOnEnabled', 'technicianFinancialAccessEnabled'] as const;

export function TenantSettingsCard({ settings }: Pick<TenantOverview, 'settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <KeyValueRow label={t('tenant.settings.timezone')} value={settings.timezone.replace(/_/g, ' ')} />
      {SWITCHES.map((name) => (
        <KeyValueRow
          key={name}
          label={t(`tenant.settings.${name}`)}
          value={
            settings[name] ? (
              <Pill label={t('tenant.settings.on')} tone="success" />
            ) : (
              <Pill label={t('tenant.settings.off')} />
            )
          }
        />
      ))}
    </ListCard>
  );
}
