import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubscriberStatusPill } from '@/components/subscribers/SubscriberStatusPill';
import { showDirections, startCall } from '@/components/tasks/contactActions';
import { TextButton } from '@/components/texts/TextButton';
import { TextRefusalNotice } from '@/components/texts/TextRefusalNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Task } from '@/types/api';
import { joinDetails } from '@/utils/joinDetails';

interface SubscriberCardProps {
  taskId: string;
  subscriber: Task['subscriber'];
}

/** Who the task is for, with a link to their account. */
export const SubscriberCard = memo(function SubscriberCard({
  taskId,
  subscriber,
}: SubscriberCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, address, plan, phone, status } = subscriber;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(address, plan)}
        trailing={status !== 'active' && <SubscriberStatusPill status={status} />}
        chevron
        onPress={() => navigation.navigate('SubscriberAccount', { subscriberId: subscriber.id })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon={Navigation}
          label={t('taskDetail.subscriber.directions')}
          disabled={address === ''}
          onPress={() => showDirections(address)}
        />
        <Button
          variant="secondary"
          size="compact"
          icon={Phone}
          label={t('taskDetail.subscriber.call')}
          disabled={phone === ''}
          onPress={() => startCall(phone)}
        />
        <TextButton variant="secondary" size="compact" subscriber={subscriber} taskId={taskId} />
      </ButtonRow>
      <TextRefusalNotice subscriber={subscriber} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 3 },
});
