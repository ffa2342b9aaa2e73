import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showDirections, startCall } from '@/components/tasks/contactActions';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Task } from '@/types/api';
import { joinDetails } from '@/utils/queue/joinDetails';

export function SubscriberCard({ subscriber }: { subscriber: Task['subscriber'] }): ReactElement {
  const { t } = useTranslation();
  const { name, address, plan, phone } = subscriber;
  return (
    <Card style={styles.card}>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={joinDetails(address, plan)} />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon={Navigation}
          label={t('taskDetail.subscriber.directions')}
          disabled={address === ''}
          onPress={() => showDirections(address)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="compact"
          icon={Phone}
          label={t('taskDetail.subscriber.call')}
          disabled={phone === ''}
          onPress={() => startCall(phone)}
          style={styles.action}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 3 },
  action: { minWidth: '40%' },
});
