import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TenantLoadError } from '@/components/tenant/TenantLoadError';
import { TenantPanel } from '@/components/tenant/TenantPanel';
import { TenantSkeleton } from '@/components/tenant/TenantSkeleton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTenantOverview } from '@/hooks/tenant/useTenantOverview';
import { useProfile } from '@/hooks/useAccount';
import { hasProblemCode } from '@/services/api/errors';
import type { RootScreenProps } from '@/types/navigation';

export function TenantScreen({ navigation }: RootScreenProps<'Tenant'>): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useProfile();
  const { data: overview, error, refetch } = useTenantOverview();
  return (
    <StackScreen title={tenant.name} subtitle={t('tenant.title')} onBack={navigation.goBack}>
      {overview && !hasProblemCode(error, 'forbidden') ? (
        <TenantPanel overview={overview} isStale={error !== null} onRefresh={refetch} />
      ) : (
        <ScreenScrollView>
          {error ? <TenantLoadError error={error} onRetry={() => void refetch()} /> : <TenantSkeleton />}
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
