import { useQuery } from '@tanstack/react-query';
import { fetchCounsellors } from '../../../src/api/team';
import { apiClient } from '../apiClient';

export function useCounsellors() {
  return useQuery({
    queryKey: ['team', 'counsellors'],
    queryFn: () => fetchCounsellors(apiClient),
  });
}

export function buildCounsellorOptions(counsellors) {
  return counsellors.map(({ id, displayName, isActive }) => ({
    value: id,
    label: isActive ? displayName : `${displayName} (deactivated)`,
  }));
}
