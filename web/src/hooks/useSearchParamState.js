import { useSearchParams } from 'react-router';

/** Returns the URL's search parameters and a function that merges into them; '' or null removes. */
export function useSearchParamState() {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);

  function updateParams(changes) {
    const entries = Object.entries({ ...params, ...changes }).filter(([, value]) => value);
    // flushSync keeps a controlled input from showing its old value until the navigation ends.
    setSearchParams(entries, { replace: true, flushSync: true, preventScrollReset: true });
  }

  return [params, updateParams];
}
