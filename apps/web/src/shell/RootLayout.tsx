import { useEffect, type ReactNode } from 'react';
import { Outlet, useMatches } from 'react-router';

/** Titles the document after its route, never after a secret: browsers keep titles in history. */
export function RootLayout(): ReactNode {
  const title = useMatches()
    .map(({ handle }) => handle)
    .findLast((handle) => typeof handle === 'string');
  useEffect(() => {
    document.title = title === undefined ? 'Ebbkey' : `${title} · Ebbkey`;
  }, [title]);
  return <Outlet />;
}
