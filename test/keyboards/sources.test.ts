import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { kotlinCore, swiftCore } from './cores';
import { IOS_DIRECTORY, runProgram } from './programs';

describe('Kotlin', () => {
  it('passes the unit tests of the core', async () => {
    expect(await kotlinCore.runUnitTests()).toMatch(/^OK \([1-9]\d* tests\)/m);
  });

  it('passes ktlint, which also parses the files that need the Android SDK', async () => {
    const patterns = ['apps/mobile/android/*/src/**/*.kt'];
    expect(await runProgram('ktlint', patterns)).toBe('');
  });
});

describe('Swift', () => {
  it('passes the unit tests of the core', async () => {
    expect(await swiftCore.runUnitTests()).toMatch(/Executed [1-9]\d* tests, with 0 failures/);
  });

  it('passes swift-format', async () => {
    const sourcePaths = [
      'Ebbkey',
      'EbbkeyKeyboard',
      'KeyboardCore/Package.swift',
      'KeyboardCore/Sources',
      'KeyboardCore/Tests',
    ].map((sourcePath) => path.join(IOS_DIRECTORY, sourcePath));
    const args = ['format', 'lint', '--strict', '--recursive', ...sourcePaths];
    expect(await runProgram('swift', args)).toBe('');
  });

  it('parses the files that need UIKit', async () => {
    const directory = path.join(IOS_DIRECTORY, 'EbbkeyKeyboard');
    const sourcePaths = (await readdir(directory))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => path.join(directory, fileName));
    expect(await runProgram('swift', ['-frontend', '-parse', ...sourcePaths])).toBe('');
  });
});
