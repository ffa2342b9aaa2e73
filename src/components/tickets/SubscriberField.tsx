import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '@/components/devices/FullScreenModal';
import { SubscriberPicker } from '@/components/subscribers/SubscriberPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import type { SubscriberSummary } from '@/types/subscribers';
import { describeSubscriber } from '@/utils/tickets/describeSubscriber';
import { pickSubscriberSummary } from '@/utils/tickets/ticketRules';

interface SubscriberFieldProps {
  subscriber: SubscriberSummary | null;
  error: string | undefined;
  onChange: (subscriber: SubscriberSummary) => void;
}

export function SubscriberField({ subscriber, error, onChange }: SubscriberFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function selectSubscriber(selected: SubscriberSummary): void {
    onChange(pickSubscriberSummary(selected));
    closePicker();
  }

  return (
    <Field label={t('tickets.field.subscriber')} required error={error}>
      <ListCard>
        <ListRow
          leading={
            subscriber ? (
              <Avatar name={subscriber.name} />
            ) : (
              <IconBadge icon={UserSearch} tone={error ? 'danger' : 'neutral'} />
            )
          }
          title={subscriber?.name ?? t('tickets.new.chooseSubscriber')}
          subtitle={subscriber && describeSubscriber(subscriber)}
          chevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <FullScreenModal label={t('tickets.new.chooseSubscriber')} onClose={closePicker}>
          <StackScreen title={t('tickets.new.chooseSubscriber')} backVariant="close" onBack={closePicker}>
            <SubscriberPicker onSelect={selectSubscriber} />
          </StackScreen>
        </FullScreenModal>
      )}
    </Field>
  );
}
