import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * A mutation that stays pending until the client and intake queries on screen have refetched, so
 * that `onSuccess` never reveals stale data.
 */
export function useClientMutation({ onSuccess, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: async (...results) => {
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: ['clients'] }),
        queryClient.invalidateQueries({ queryKey: ['intakeForms'] }),
      ]);
      onSuccess?.(...results);
    },
  });
}
