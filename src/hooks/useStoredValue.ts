import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { readStorageItem, writeStorageItem, type StorageItem } from '@/services/session/accountStorage';
import { useAccount } from './useAccount';

/** Holds a per-user value in AsyncStorage. The value is undefined while it is being read, and null if unset. */
export function useStoredValue<Value>({
  area,
  name,
}: StorageItem): [Value | null | undefined, (value: Value) => void] {
  const { storageKey } = useAccount();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['stored', area, name],
    queryFn: () => readStorageItem<Value>(storageKey, { area, name }),
    staleTime: Infinity,
  });

  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(['stored', area, name], value);
      // A preference or cached list that cannot be stored still holds until the app closes.
      writeStorageItem(storageKey, { area, name }, value).catch(() => undefined);
    },
    [queryClient, storageKey, area, name],
  );

  return [query.isError ? null : query.data, setValue];
}
