import type { Bytes } from '@ebbkey/crypto';
import { parseLink, type LinkKind } from '@ebbkey/shared/core';
import { ShieldAlert, Unlink } from 'lucide';
import { render, type ComponentType, type VNode } from 'preact';
import { Header } from './components/Header';
import { Screen } from './components/Screen';

export interface PageProps {
  id: string;
  /** The link key of a secret, or the public key of an envelope. */
  fragmentKey: Bytes;
}

const INCOMPLETE_LINK = {
  title: 'This link is incomplete',
  description:
    'Part of it is missing. Reopen the link from the original message, or copy all of it, including everything after the #.',
};

const LINK_PROBLEMS = {
  incomplete: INCOMPLETE_LINK,
  invalid: INCOMPLETE_LINK,
  altered: {
    title: 'This link was altered',
    description:
      'An email or chat app changed it on the way, so its key is no longer private. Ask the sender to delete it and send you a new one.',
  },
};

/** Renders `Page` for the link in the address bar, or the reason why that link cannot be used. */
export function mountPage(linkKind: LinkKind, Page: ComponentType<PageProps>): void {
  const root = document.getElementById('root');
  if (root === null) throw new Error('The document has no element with id "root"');

  render(
    <>
      <Header />
      {selectContent(linkKind, Page)}
    </>,
    root,
  );

  // The back/forward cache would keep plaintext and proofs, so they are unmounted before it does.
  addEventListener('pagehide', () => render(null, root));
  addEventListener('pageshow', (event) => {
    if (event.persisted) location.reload();
  });
  // Pasting the whole link over an incomplete one changes only the fragment, which loads nothing.
  addEventListener('hashchange', () => location.reload());
}

function selectContent(linkKind: LinkKind, Page: ComponentType<PageProps>): VNode {
  const link = parseLink(linkKind, location.href);
  if (link.status !== 'valid') return <Screen icon={Unlink} {...LINK_PROBLEMS[link.status]} />;

  // Browsers provide crypto.subtle only in a secure context.
  if (!isSecureContext) {
    return (
      <Screen
        icon={ShieldAlert}
        title="HTTPS is required"
        description="Your browser only allows encryption on a secure connection. Open the link again with https:// at the start."
      />
    );
  }
  return <Page id={link.id} fragmentKey={link.key} />;
}
