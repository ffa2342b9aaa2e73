import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showDirections, startCall } from '@/components/tasks/contactActions';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StoredAccount } from '@/types/subscribers';
import { formatPhone } from '@/utils/subscribers/formatPhone';

/** The screen's header can cut off a longer name. */
const MAX_HEADER_NAME_LENGTH = 20;

export function ContactCard({ account }: { account: StoredAccount }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, phone, address, email } = account;
  return (
    <ListCard>
      {name.length > MAX_HEADER_NAME_LENGTH && <ListRow leading={<IconBadge icon={User} />} title={name} />}
      <ListRow
        leading={<IconBadge icon={Phone} />}
        title={<Text color="textMuted">{t('subscribers.account.noPhone')}</Text>}
        {...(phone !== '' && {
          title: formatPhone(phone),
          'aria-label': t('subscribers.account.call', { phone: formatPhone(phone) }),
          chevron: !isLargeText,
          onPress: () => startCall(phone),
        })}
      />
      <ListRow
        leading={<IconBadge icon={MapPin} />}
        title={<Text color="textMuted">{t('subscribers.account.noAddress')}</Text>}
        {...(address !== '' && {
          title: address,
          'aria-label': t('subscribers.account.directions', { address }),
          chevron: !isLargeText,
          onPress: () => showDirections(address),
        })}
      />
      {email ? <ListRow leading={<IconBadge icon={Mail} />} title={<Text selectable>{email}</Text>} /> : null}
    </ListCard>
  );
}
