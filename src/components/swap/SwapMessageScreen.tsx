import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII } from '@/constants/theme';

const ONT_CARD_HEIGHT = 216;

interface SwapMessageScreenProps {
  onClose: () => void;
  children: ReactNode;
}

/** Stands in for the steps while the task is loading, cannot be loaded or takes no swap. */
export function SwapMessageScreen({ onClose, children }: SwapMessageScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('swap.title')} backVariant="close" onBack={onClose}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </StackScreen>
  );
}

export function SwapLoadingScreen({ onClose }: Pick<SwapMessageScreenProps, 'onClose'>): ReactElement {
  return (
    <SwapMessageScreen onClose={onClose}>
      <Skeleton height={ONT_CARD_HEIGHT} radius={RADII.card} />
      <SkeletonRows rowCount={2} />
    </SwapMessageScreen>
  );
}
