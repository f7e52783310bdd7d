import { useQuery } from '@tanstack/react-query';
import { fetchPractice } from '../../../src/api/practice';
import { apiClient } from '../apiClient';

export const PRACTICE_QUERY_KEY = ['practice'];

export function usePractice() {
  return useQuery({
    queryKey: PRACTICE_QUERY_KEY,
    queryFn: () => fetchPractice(apiClient),
  });
}

/** 'Australia/Broken Hill' */
export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}
