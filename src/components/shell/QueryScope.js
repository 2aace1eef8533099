import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const DEFAULT_OPTIONS = {
  // A garbage-collection timer would keep a query's plaintext and key in memory after a lock.
  queries: { gcTime: Infinity, networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  // A mutation's variables can hold a password.
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Provides a query cache that is dropped, with any plaintext in it, when the scope unmounts. */
export function QueryScope({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
