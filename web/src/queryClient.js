import { QueryClient } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['session'];

export const queryClient = new QueryClient({
  defaultOptions: {
    // With the default network mode an offline request waits silently; 'always' reports the failure.
    // A refetch on window focus would write an audit event for a record that nobody opened.
    queries: { networkMode: 'always', refetchOnWindowFocus: false, retry: false },
    mutations: { networkMode: 'always' },
  },
});
