import { SECRET_TYPE_CHOICES } from '@ebbkey/client';
import type { SecretType } from '@ebbkey/shared';
import { useRef, type ComponentType, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { CredentialsContent } from './content/CredentialsContent';
import { FileContent } from './content/FileContent';
import { QrCodeContent } from './content/QrCodeContent';
import { StructuredContent } from './content/StructuredContent';
import { TextContent } from './content/TextContent';
import { ExpirySection } from './ExpirySection';
import { useFormNavigation, useSecretFormContext } from './form-context';
import { OpensSection } from './OpensSection';
import { findOptionError, OPTION_NAMES } from './options/option-errors';
import { OptionRows } from './options/OptionRows';
import { SubmitFooter } from './SubmitFooter';
import { TemplateSection } from './TemplateSection';

const CONTENT_EDITORS: Record<SecretType, ComponentType> = {
  text: TextContent,
  credentials: CredentialsContent,
  file: FileContent,
  qr: QrCodeContent,
  structured: StructuredContent,
};

export function SecretFormScreen(): ReactNode {
  const navigation = useFormNavigation();
  const { values, submitForm, isSubmitting } = useSecretFormContext();
  const scrollRef = useRef<ScrollView>(null);
  const ContentEditor = CONTENT_EDITORS[values.type];

  function submitOrRevealError(): void {
    Keyboard.dismiss();
    const errors = submitForm();
    const invalidOption = OPTION_NAMES.find((optionName) => findOptionError(errors, optionName));
    if (errors.content) scrollRef.current?.scrollTo({ y: 0 });
    else if (errors.expiry ?? errors.maxOpens) scrollRef.current?.scrollToEnd();
    else if (invalidOption) navigation.navigate(invalidOption);
  }

  return (
    <Screen
      title={SECRET_TYPE_CHOICES[values.type].title}
      scrollRef={scrollRef}
      footer={<SubmitFooter onSubmit={submitOrRevealError} />}
    >
      <View pointerEvents={isSubmitting ? 'none' : 'auto'}>
        <ContentEditor />
        <TemplateSection />
        <ExpirySection />
        <OpensSection />
        <OptionRows />
      </View>
    </Screen>
  );
}
