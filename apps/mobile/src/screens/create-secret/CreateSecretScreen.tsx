import { summarizeSecret, type CreatedSecret } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ConfirmationTexts } from '../../components/ConfirmSheet';
import { LinkReadyView } from '../../components/link-ready/LinkReadyView';
import type { ScreenProps } from '../../navigation/routes';
import { EMPTY_FILTER } from '../secrets/secret-filter';
import { SecretFormNavigator } from './SecretFormNavigator';

const LINK_NOTE = 'The key is only in this link. Copy it now: it can’t be shown again.';

const LEAVE_TEXTS: ConfirmationTexts = {
  title: 'Leave without the link?',
  message: 'It can’t be shown again, and nobody can open the secret without it.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
};

/** The form, then Link ready in its place. The link exists only in this component's state. */
export function CreateSecretScreen({ navigation, route }: ScreenProps<'CreateSecret'>): ReactNode {
  const { secrets } = useSession();
  const [created, setCreated] = useState<CreatedSecret | null>(null);

  function showLink(createdSecret: CreatedSecret): void {
    setCreated(createdSecret);
    // Going back now leads to the list, where no filter may hide the new secret.
    navigation.dispatch(removeTypeScreen);
    void secrets.updateFilter(EMPTY_FILTER);
  }

  if (created === null)
    return <SecretFormNavigator type={route.params.type} onCreated={showLink} />;
  return (
    <LinkReadyView
      title="Your link is ready"
      summary={summarizeSecret(created.secret)}
      link={created.link}
      pin={created.pin}
      note={created.pin === null ? LINK_NOTE : `${LINK_NOTE} Send the PIN another way.`}
      leaveTexts={LEAVE_TEXTS}
      onDone={() => navigation.goBack()}
    />
  );
}

function removeTypeScreen(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(({ name }) => name !== 'SecretType');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
