import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TicketList } from '@/components/tickets/TicketList';
import { BarFontScaleLimit } from '@/components/ui/BarFontScaleLimit';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TicketFilter } from '@/types/tickets';
import { listStatusOptions } from '@/utils/tickets/listTicketFields';

export function TicketListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tenant } = useProfile();
  const isLargeText = useIsLargeText();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<TicketFilter['status']>('open');
  const searchText = useDebouncedValue(typedText.trim());
  const statusOptions = [...listStatusOptions(), { value: undefined, label: t('tickets.list.allStatuses') }];
  const newTicketAction = {
    icon: Plus,
    label: t('tickets.new.title'),
    onPress: () => navigation.navigate('NewTicket', {}),
  };

  return (
    <TabScreen
      kicker={isLargeText ? undefined : tenant.name}
      title={t('navigation.tickets')}
      trailing={
        isLargeText ? (
          <IconButton variant="primary" {...newTicketAction} />
        ) : (
          <Button size="compact" {...newTicketAction} />
        )
      }
    >
      <View style={styles.filters}>
        <SearchField
          label={t('tickets.list.searchLabel')}
          placeholder={t('tickets.list.searchPlaceholder')}
          maxLength={tenant.limits.searchLength}
          value={typedText}
          onChangeText={setTypedText}
        />
        <BarFontScaleLimit>
          <ChipRow>
            {statusOptions.map(({ value, label }) => (
              <Chip key={label} label={label} selected={value === status} onPress={() => setStatus(value)} />
            ))}
          </ChipRow>
        </BarFontScaleLimit>
      </View>
      <TicketList filter={{ searchText, status }} onShowAllStatuses={() => setStatus(undefined)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.medium, paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
