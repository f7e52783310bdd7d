import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showError } from '../notifications';

const HTTP_CONFLICT = 409;

/**
 * A mutation that stays pending until the client and intake queries on screen have refetched, so
 * that `onSuccess` never reveals stale data. A conflict, which means that they are stale,
 * refetches them too and is reported here.
 */
export function useClientMutation({ onSuccess, onError, ...options }) {
  const queryClient = useQueryClient();

  function refetchQueries() {
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: ['clients'] }),
      queryClient.invalidateQueries({ queryKey: ['intakeForms'] }),
    ]);
  }

  return useMutation({
    ...options,
    onSuccess: async result => {
      await refetchQueries();
      onSuccess?.(result);
    },
    onError: error => {
      if (error.status === HTTP_CONFLICT) {
        refetchQueries();
        showError(
          'This had changed since you opened it, so nothing was saved. Here is the latest.',
        );
      } else {
        onError?.(error);
      }
    },
  });
}
