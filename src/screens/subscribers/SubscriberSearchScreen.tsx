import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriberPicker } from '@/components/subscribers/SubscriberPicker';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useProfile } from '@/hooks/useAccount';

export function SubscriberSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tenant } = useProfile();
  return (
    <TabScreen
      kicker={tenant.name}
      title={t('navigation.subscribers')}
      trailing={
        <IconButton
          icon={PackageSearch}
          label={t('orders.search.open')}
          onPress={() => navigation.navigate('OrderSearch')}
        />
      }
    >
      <SubscriberPicker
        onSelect={({ id }) => navigation.navigate('SubscriberAccount', { subscriberId: id })}
      />
    </TabScreen>
  );
}
