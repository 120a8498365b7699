// Checks the references that an Xcode build would check, without Xcode.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { readFileSync as readPlistSync } from 'simple-plist';
import { describe, expect, it } from 'vitest';
import { IOS_DIRECTORY } from './programs';
import {
  findBuildPhase,
  getObject,
  getObjects,
  getTarget,
  listFilePaths,
  objectsById,
} from './xcode-project';

function readPlist(filePath: string): Record<string, unknown> {
  return readPlistSync(path.join(IOS_DIRECTORY, filePath));
}

describe('the project', () => {
  it('defines every object that it references', () => {
    const referencedIds = JSON.stringify([...objectsById.values()]).match(/\b[0-9A-F]{24}\b/g);
    expect(referencedIds?.filter((id) => !objectsById.has(id))).toEqual([]);
  });

  it('references only files that exist, apart from those that CocoaPods generates', () => {
    const filePaths = listFilePaths().filter((filePath) => !filePath.startsWith('Pods/'));
    const missingPaths = filePaths.filter(
      (filePath) => !existsSync(path.join(IOS_DIRECTORY, filePath)),
    );
    expect(filePaths).toContain('EbbkeyKeyboard/Info.plist');
    expect(missingPaths).toEqual([]);
  });

  it.each(['Ebbkey', 'EbbkeyKeyboard'])('compiles every source file of %s', (targetName) => {
    const expectedNames = readdirSync(path.join(IOS_DIRECTORY, targetName)).filter((name) =>
      /\.(swift|mm)$/.test(name),
    );
    const sourcesPhase = findBuildPhase(getTarget(targetName), 'PBXSourcesBuildPhase');
    const compiledNames = getObjects(sourcesPhase?.files).map(({ fileRef }) =>
      path.basename(getObject(fileRef).path ?? ''),
    );
    expect(compiledNames.sort()).toEqual(expectedNames.sort());
  });
});

describe('the keyboard target', () => {
  const appTarget = getTarget('Ebbkey');
  const keyboardTarget = getTarget('EbbkeyKeyboard');

  it('links only KeyboardCore', () => {
    const buildFiles = getObjects(findBuildPhase(keyboardTarget, 'PBXFrameworksBuildPhase')?.files);
    const productNames = buildFiles.map(({ productRef }) => getObject(productRef).productName);
    expect(productNames).toEqual(['KeyboardCore']);
  });

  it('is a dependency of the app', () => {
    const targets = getObjects(appTarget.dependencies).map(({ target }) => getObject(target));
    expect(targets).toContain(keyboardTarget);
  });

  it('is embedded in the PlugIns directory of the app', () => {
    const plugInsDirectorySpec = 13;
    const embedPhase = findBuildPhase(appTarget, 'PBXCopyFilesBuildPhase');
    expect(embedPhase?.dstSubfolderSpec).toBe(plugInsDirectorySpec);
    expect(getObjects(embedPhase?.files)).toMatchObject([
      { fileRef: keyboardTarget.productReference },
    ]);
  });

  it('declares a keyboard that requests Full Access', () => {
    expect(readPlist('EbbkeyKeyboard/Info.plist').NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).KeyboardViewController',
      NSExtensionAttributes: { RequestsOpenAccess: true },
    });
  });
});

describe('keychain access groups', () => {
  const sessionGroup = readPlist('Ebbkey/Info.plist').KeyboardAccessGroup;

  it('entitles the keyboard to the session group only', () => {
    const entitlements = readPlist('EbbkeyKeyboard/EbbkeyKeyboard.entitlements');
    expect(entitlements['keychain-access-groups']).toEqual([sessionGroup]);
  });

  it('lists the private group of the app first, as the default for envelope keys', () => {
    expect(readPlist('Ebbkey/Ebbkey.entitlements')['keychain-access-groups']).toEqual([
      '$(AppIdentifierPrefix)app.ebbkey',
      sessionGroup,
    ]);
  });
});
