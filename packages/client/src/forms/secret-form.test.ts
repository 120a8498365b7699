import { MAX_CONTENT_BYTES, SECRET_TYPES, type Policy, type Template } from '@ebbkey/shared';
import { describe, expect, it, vi } from 'vitest';
import { NOW_MS } from '../../test/fixtures';
import {
  createSecretFormValues,
  getTemplateValues,
  mergeTemplateValues,
  validateSecretForm,
  type SecretFormValues,
} from './secret-form';

const POLICY: Policy = { maxExpiryHours: 12, requiredProtection: 'email', maxOpens: 2 };
const NO_PROTECTIONS = { pin: false, email: false, key: false };
const TEMPLATE: Template = {
  id: 'template',
  name: 'Handover',
  expiryHours: 168,
  maxOpens: 5,
  protections: { ...NO_PROTECTIONS, pin: true },
  ipAllow: ['10.0.0.0/8'],
  labelIds: ['label'],
  isShared: false,
};

function validateValues(change: Partial<SecretFormValues>, policy: Policy | null = null) {
  return validateSecretForm(
    { ...createSecretFormValues('text', null), text: 'a', ...change },
    policy,
    NOW_MS,
  );
}

function createPickedFile(sizeBytes: number) {
  return { fileName: 'a.bin', mimeType: '', sizeBytes, readBytes: vi.fn() };
}

describe('validateSecretForm', () => {
  it.each<[string, Partial<SecretFormValues>]>([
    ['text that is only whitespace', { text: ' ' }],
    ['an empty file', { type: 'file', file: createPickedFile(0) }],
    ['a file at the limit', { type: 'file', file: createPickedFile(MAX_CONTENT_BYTES.file) }],
    ['opens typed with spaces', { isOneTime: false, maxOpensText: ' 100 ' }],
    ['an invalid PIN whose option is off', { pin: '1' }],
  ])('accepts %s', (_description, change) => {
    expect(validateValues(change)).toEqual({});
  });

  it.each(SECRET_TYPES)('requires content for the type %s', (type) => {
    expect(validateValues({ type, text: '' })).toEqual({ content: expect.any(String) });
  });

  it.each<[string, string, Partial<SecretFormValues>]>([
    [
      'content',
      'Files up to 21 MB',
      { type: 'file', file: createPickedFile(MAX_CONTENT_BYTES.file + 1) },
    ],
    ['content', 'Text up to 256 KB', { text: '🔑'.repeat(65_537) }],
    ['expiry', 'in the past', { expiry: { expiresAt: '2027-07-01T06:59:00Z' } }],
    ['maxOpens', 'from 1 to 100', { isOneTime: false, maxOpensText: '1.5' }],
    ['pin', '4 to 12 digits', { protections: { ...NO_PROTECTIONS, pin: true }, pin: '123' }],
    ['email', 'Enter an email address', { protections: { ...NO_PROTECTIONS, email: true } }],
    ['keyIds', 'Choose a security key', { protections: { ...NO_PROTECTIONS, key: true } }],
    ['ipAllow', '“office”', { ipAllowText: '10.0.0.0/8, office' }],
    ['title', 'up to 80 characters', { title: 'a'.repeat(81) }],
  ])('reports %s with "%s"', (field, expectedMessage, change) => {
    expect(validateValues(change)).toEqual({ [field]: expect.stringContaining(expectedMessage) });
  });

  it('applies the organisation policy', () => {
    expect(validateValues({}, POLICY)).toEqual({
      expiry: 'Your organisation allows a maximum expiry of 12 hours',
      protections: 'Your organisation requires an email check',
    });
  });
});

describe('getTemplateValues', () => {
  it('defaults to one-time and one day', () => {
    expect(getTemplateValues(null, null)).toMatchObject({
      isOneTime: true,
      expiry: { expiresInSeconds: 86_400 },
    });
  });

  it('returns every setting of a template', () => {
    expect(getTemplateValues(TEMPLATE, null)).toEqual({
      templateId: 'template',
      expiry: { expiresInSeconds: 604_800 },
      isOneTime: false,
      maxOpensText: '5',
      protections: TEMPLATE.protections,
      ipAllowText: '10.0.0.0/8',
      labelIds: ['label'],
    });
  });

  it('caps a template by the policy', () => {
    expect(getTemplateValues(TEMPLATE, POLICY)).toMatchObject({
      expiry: { expiresInSeconds: 43_200 },
      maxOpensText: '2',
      protections: { pin: true, email: true, key: false },
    });
  });
});

describe('mergeTemplateValues', () => {
  const defaultValues = getTemplateValues(null, null);
  const templateValues = getTemplateValues(TEMPLATE, null);
  const values = { ...createSecretFormValues('text', null), ...templateValues };

  it('keeps protections that the user filled in', () => {
    const protections = { pin: true, email: true, key: true };
    const filledValues = {
      ...values,
      protections,
      pin: '4821',
      email: 'a@example.com',
      keyIds: ['key'],
    };

    expect(mergeTemplateValues(filledValues, templateValues, defaultValues)).toMatchObject({
      protections,
    });
  });

  it('keeps an allow list that the user typed', () => {
    const ipAllowText = '192.0.2.7';

    expect(
      mergeTemplateValues({ ...values, ipAllowText }, templateValues, defaultValues),
    ).toMatchObject({ ipAllowText });
  });

  it('replaces the settings that the previous template made', () => {
    expect(mergeTemplateValues(values, templateValues, defaultValues)).toEqual(defaultValues);
  });
});
