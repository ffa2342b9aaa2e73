import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { UnsentChange } from '@/types/queue';
import { findRecordPresentation } from '@/utils/queue/recordTypes';

/** Returns the function that navigates to the record of a change. */
export function useOpenRecord(): (change: UnsentChange) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ recordType, recordId }) => findRecordPresentation(recordType)?.openRecord(navigation, recordId),
    [navigation],
  );
}
