import type { ReactElement } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { RADII } from '@/constants/theme';

export function TenantSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={40} />
      <Skeleton height={190} radius={RADII.card} />
      <Skeleton width={90} height={20} />
      <Skeleton width="80%" height={38} radius={RADII.round} />
      <Skeleton width={80} height={20} />
      <SkeletonRows />
    </>
  );
}
