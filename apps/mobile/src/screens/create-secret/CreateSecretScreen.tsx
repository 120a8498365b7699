import { CONFIRMATIONS, getLinkAdvice, summarizeSecret, type CreatedSecret } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { LinkReadyView } from '../../components/link-ready/LinkReadyView';
import type { ScreenProps } from '../../navigation/routes';
import { EMPTY_FILTER } from '../secrets/secret-filter';
import { SecretFormNavigator } from './SecretFormNavigator';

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
      note={getLinkAdvice(created.secret)}
      leaveTexts={CONFIRMATIONS.leaveLink}
      onDone={() => navigation.goBack()}
    />
  );
}

function removeTypeScreen(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(({ name }) => name !== 'SecretType');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
