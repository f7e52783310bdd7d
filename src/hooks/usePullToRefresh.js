import { useSubmission } from './useSubmission';

/** Returns a list's `refreshing` and `onRefresh` props. The spinner shows only for a pull. */
export function usePullToRefresh(refresh) {
  const { submit, isSubmitting } = useSubmission();
  return { refreshing: isSubmitting, onRefresh: () => submit(refresh) };
}
