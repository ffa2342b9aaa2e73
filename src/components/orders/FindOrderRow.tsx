import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

/** The row of a `ListCard` that opens the order search. */
export function FindOrderRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={PackageSearch} />}
      title={t('orders.search.title')}
      subtitle={t('orders.search.subtitle')}
      chevron
      onPress={() => navigation.navigate('OrderSearch')}
    />
  );
}
