import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreateSecretScreen } from '../screens/create-secret/CreateSecretScreen';
import { SecretTypeScreen } from '../screens/create-secret/SecretTypeScreen';
import { DeletedSecretLogScreen } from '../screens/secret-detail/DeletedSecretLogScreen';
import { SecretDetailScreen } from '../screens/secret-detail/SecretDetailScreen';
import { DeletedSecretsScreen } from '../screens/secrets/DeletedSecretsScreen';
import { CreateEnvelopeScreen } from '../screens/envelopes/CreateEnvelopeScreen';
import { EnvelopeDetailScreen } from '../screens/envelopes/EnvelopeDetailScreen';
import { CreateOrganisationScreen } from '../screens/organisation/CreateOrganisationScreen';
import { InviteMemberScreen } from '../screens/organisation/InviteMemberScreen';
import { JoinOrganisationScreen } from '../screens/organisation/JoinOrganisationScreen';
import { MemberDetailScreen } from '../screens/organisation/MemberDetailScreen';
import { MembersScreen } from '../screens/organisation/MembersScreen';
import { OrganisationScreen } from '../screens/organisation/OrganisationScreen';
import { PolicyEditorScreen } from '../screens/organisation/PolicyEditorScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { AddSecurityKeyScreen } from '../screens/settings/AddSecurityKeyScreen';
import { KeyboardSetupScreen } from '../screens/settings/KeyboardSetupScreen';
import { LabelEditorScreen } from '../screens/settings/LabelEditorScreen';
import { LabelsScreen } from '../screens/settings/LabelsScreen';
import { SecurityKeysScreen } from '../screens/settings/SecurityKeysScreen';
import { TemplateEditorScreen } from '../screens/settings/TemplateEditorScreen';
import { TemplatesScreen } from '../screens/settings/TemplatesScreen';
import type { SignedInParams } from './routes';
import { useStackDefaults } from './stack-defaults';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<SignedInParams>();

export function SignedInNavigator(): ReactNode {
  const stackDefaults = useStackDefaults();
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SecretType" component={SecretTypeScreen} />
      <Stack.Screen name="CreateSecret" component={CreateSecretScreen} />
      <Stack.Screen name="SecretDetail" component={SecretDetailScreen} />
      <Stack.Screen name="DeletedSecrets" component={DeletedSecretsScreen} />
      <Stack.Screen name="DeletedSecretLog" component={DeletedSecretLogScreen} />
      <Stack.Screen name="CreateEnvelope" component={CreateEnvelopeScreen} />
      <Stack.Screen
        name="EnvelopeDetail"
        component={EnvelopeDetailScreen}
        // A notification for another envelope must not replace a response that is on display.
        getId={({ params }) => params.envelopeId}
      />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="KeyboardSetup" component={KeyboardSetupScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="LabelEditor" component={LabelEditorScreen} />
      <Stack.Screen name="SecurityKeys" component={SecurityKeysScreen} />
      <Stack.Screen name="AddSecurityKey" component={AddSecurityKeyScreen} />
      <Stack.Screen name="Organisation" component={OrganisationScreen} />
      <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
      <Stack.Screen name="JoinOrganisation" component={JoinOrganisationScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen name="PolicyEditor" component={PolicyEditorScreen} />
    </Stack.Navigator>
  );
}
