import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COLORS } from '@ebbkey/shared';
import { expect, it } from 'vitest';
import { ANDROID_DIRECTORY, IOS_DIRECTORY } from './programs';

/** `pattern` captures a colour's name, in camelCase or snake_case, and then its hex digits. */
function readColors(filePath: string, pattern: RegExp): Record<string, string> {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  if (matches.length === 0) throw new Error(`${pattern.source} matches nothing in ${filePath}`);
  return Object.fromEntries(matches.map(([, name = '', hex]) => [toCamelCase(name), `#${hex}`]));
}

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)('uses the %s design tokens on Android', (colorScheme, valuesDirectory) => {
  const filePath = path.join(
    ANDROID_DIRECTORY,
    'keyboard/src/main/res',
    valuesDirectory,
    'colors.xml',
  );
  expect(COLORS[colorScheme]).toMatchObject(readColors(filePath, /"keyboard_(\w+)">#(\w+)</g));
});

it.each(['light', 'dark'] as const)('uses the %s design tokens on iOS', (colorScheme) => {
  const filePath = path.join(IOS_DIRECTORY, 'EbbkeyKeyboard/Theme.swift');
  const pattern = new RegExp(`let (\\w+) = .*${colorScheme}: 0x(\\w+)`, 'g');
  expect(COLORS[colorScheme]).toMatchObject(readColors(filePath, pattern));
});
