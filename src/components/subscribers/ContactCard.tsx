import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showDirections, startCall } from '@/components/tasks/contactActions';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { StoredAccount } from '@/types/subscribers';
import { formatPhone } from '@/utils/subscribers/formatPhone';

export function ContactCard({ account }: { account: StoredAccount }): ReactElement {
  const { t } = useTranslation();
  const { phone, address, email } = account;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Phone} />}
        title={<Text color="textMuted">{t('subscribers.account.noPhone')}</Text>}
        {...(phone !== '' && {
          title: formatPhone(phone),
          'aria-label': t('subscribers.account.call', { phone: formatPhone(phone) }),
          chevron: true,
          onPress: () => startCall(phone),
        })}
      />
      <ListRow
        leading={<IconBadge icon={MapPin} />}
        title={<Text color="textMuted">{t('subscribers.account.noAddress')}</Text>}
        {...(address !== '' && {
          title: address,
          'aria-label': t('subscribers.account.directions', { address }),
          chevron: true,
          onPress: () => showDirections(address),
        })}
      />
      {email ? <ListRow leading={<IconBadge icon={Mail} />} title={<Text selectable>{email}</Text>} /> : null}
    </ListCard>
  );
}
