import { useMutation, useQueryClient } from '@tanstack/react-query';

export const MEMBERS_QUERY_KEY = ['team', 'members'];

export function useTeamMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['team'] }),
  });
}
