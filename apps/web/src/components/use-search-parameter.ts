import { useSearchParams } from 'react-router';

/** One parameter of the query string. A change replaces the history entry; `undefined` removes it. */
export function useSearchParameter(
  name: string,
): [string | undefined, (value: string | undefined) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string | undefined): void {
    const newParams = new URLSearchParams(searchParams);
    if (value === undefined) newParams.delete(name);
    else newParams.set(name, value);
    // Without flushSync, a controlled input would revert until the router's transition ends.
    setSearchParams(newParams, { replace: true, flushSync: true });
  }

  return [searchParams.get(name) ?? undefined, setValue];
}
