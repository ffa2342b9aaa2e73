import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII } from '@/constants/theme';
import { RecordUnavailable } from './RecordUnavailable';

/** The heights of the plan card and of the timeline. */
const FIRST_CARD_HEIGHTS = { subscribers: 148, orders: 212 };

interface PendingRecordScreenProps {
  subject: 'subscribers' | 'orders';
  /** Null while the record is loading. */
  error: Error | null;
  onRetry: () => void;
}

/** The screen of an account or an order that is not loaded: its skeleton, or the reason. */
export function PendingRecordScreen({ subject, error, onRetry }: PendingRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t(`${subject}.pendingTitle`)} onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        {error ? (
          <RecordUnavailable subject={subject} error={error} onRetry={onRetry} />
        ) : (
          <>
            <Skeleton height={FIRST_CARD_HEIGHTS[subject]} radius={RADII.heroCard} />
            <SkeletonRows rowCount={2} />
          </>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
