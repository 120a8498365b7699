import type { Policy, SecretType } from '@ebbkey/shared';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** React Navigation needs an implicit index signature, which a mapped type has and an interface lacks. */
type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

export type SignedOutParams = ParamList<{
  SignIn: undefined;
  CompanyInstance: undefined;
}>;

export type TabParams = ParamList<{
  Secrets: undefined;
  Envelopes: undefined;
  Settings: undefined;
}>;

/** Parameters hold ids, never a link, a PIN or content. */
export type SignedInParams = ParamList<{
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SecretType: undefined;
  CreateSecret: { type: SecretType };
  SecretDetail: { secretId: string };
  DeletedSecrets: undefined;
  DeletedSecretLog: { secretId: string };
  CreateEnvelope: undefined;
  EnvelopeDetail: { envelopeId: string };
  Account: undefined;
  KeyboardSetup: undefined;
  Templates: undefined;
  TemplateEditor: { templateId: string | null };
  Labels: undefined;
  LabelEditor: { labelId: string | null };
  SecurityKeys: undefined;
  AddSecurityKey: undefined;
  Organisation: undefined;
  CreateOrganisation: undefined;
  JoinOrganisation: undefined;
  Members: undefined;
  MemberDetail: { memberId: string };
  InviteMember: undefined;
  PolicyEditor: { policy: Policy };
}>;

export type ScreenProps<Name extends keyof SignedInParams> = NativeStackScreenProps<
  SignedInParams,
  Name
>;

/** The signed-in stack's navigation, for a tab screen or a component inside a screen. */
export function useAppNavigation(): NativeStackNavigationProp<SignedInParams> {
  return useNavigation();
}
