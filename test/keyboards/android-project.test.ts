// Checks the references that the Android build would check, without the SDK.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, it } from 'vitest';
import { ANDROID_DIRECTORY } from './programs';

const SOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, 'keyboard/src/main');
const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
const xmlPaths = filePaths.filter((filePath) => filePath.endsWith('.xml'));
const kotlinPaths = filePaths.filter((filePath) => filePath.endsWith('.kt'));

function readSource(filePath: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
}

/** `pattern` captures a resource's type and name. Returns each match as `type/name`. */
function findResources(sourcePaths: string[], pattern: RegExp): string[] {
  const matches = sourcePaths.flatMap((filePath) => [...readSource(filePath).matchAll(pattern)]);
  return matches.map(([, type, name]) => `${type}/${name}`);
}

it('has only well-formed XML', () => {
  const malformedPaths = xmlPaths.filter(
    (filePath) => XMLValidator.validate(readSource(filePath)) !== true,
  );
  expect(malformedPaths).toEqual([]);
});

it('defines every resource that it references', () => {
  const definitions = [
    ...xmlPaths.map(path.parse).map(({ dir, name }) => `${path.basename(dir)}/${name}`),
    ...findResources(xmlPaths, /<(color|dimen|string|style) name="([\w.]+)"/g),
    ...findResources(xmlPaths, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    ...findResources(xmlPaths, /@(\w+)\/([\w.]+)/g),
    ...findResources(kotlinPaths, /\bR\.(\w+)\.(\w+)/g),
  ];
  expect(references).toContain('layout/keyboard_root');
  expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
});

it('declares KeyboardService as an input method that only the system can bind', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const { manifest } = parser.parse(readSource('AndroidManifest.xml'));
  expect(manifest.application.service).toMatchObject({
    name: '.KeyboardService',
    permission: 'android.permission.BIND_INPUT_METHOD',
    'intent-filter': { action: { name: 'android.view.InputMethod' } },
    'meta-data': { name: 'android.view.im' },
  });
});
