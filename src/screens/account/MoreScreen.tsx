import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppearanceControl } from '@/components/account/AppearanceControl';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { FindOrderRow } from '@/components/orders/FindOrderRow';
import { QueueSummaryRow } from '@/components/queue/QueueSummaryRow';
import { TenantRow } from '@/components/tenant/TenantRow';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, tenant } = useProfile();
  return (
    <TabScreen kicker={tenant.name} title={t('navigation.more')}>
      <ScreenScrollView>
        <ProfileCard user={user} />
        <ListCard>
          <QueueSummaryRow />
          <FindOrderRow />
          {user.role === 'admin' && <TenantRow />}
        </ListCard>
        <SectionHeader title={t('account.appearance.title')} />
        <AppearanceControl />
        <SignOutButton />
        <Text variant="metadata" color="textMuted" style={styles.version}>
          {t('account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
