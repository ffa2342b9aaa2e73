import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

/** The row of a `ListCard` that opens the Tenant panel. */
export function TenantRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={Building2} />}
      title={t('tenant.title')}
      subtitle={t('tenant.summary')}
      chevron
      onPress={() => navigation.navigate('Tenant')}
    />
  );
}
