import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { ANDROID_DIRECTORY, IOS_DIRECTORY, runProgram } from './programs';

/** The platform-free part of one keyboard. Each function resolves to a program's output. */
export interface KeyboardCore {
  language: string;
  compileSources: () => Promise<string>;
  runUnitTests: () => Promise<string>;
  /** Passes `scriptJson` to the core's ScriptRunner. */
  runScriptRunner: (scriptJson: string) => Promise<string>;
}

const KOTLIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'keyboard-core');
const KOTLIN_PACKAGE = 'app.ebbkey.keyboard.core';
const KOTLIN_JAR = path.join(KOTLIN_DIRECTORY, 'build/core-with-tests.jar');
const LIBRARY_CLASSPATH = process.env.CLASSPATH ?? '';
const JAVA_OPTIONS = ['-classpath', [KOTLIN_JAR, LIBRARY_CLASSPATH].join(path.delimiter)];

export const kotlinCore: KeyboardCore = {
  language: 'Kotlin',
  compileSources: () =>
    runProgram('kotlinc', [
      // The Kotlin and Java versions of the Gradle build.
      ...['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=17'],
      ...['-classpath', LIBRARY_CLASSPATH, '-include-runtime', '-d', KOTLIN_JAR],
      path.join(KOTLIN_DIRECTORY, 'src'),
    ]),
  runUnitTests: async () =>
    runProgram('java', [
      ...JAVA_OPTIONS,
      'org.junit.runner.JUnitCore',
      ...(await listKotlinTestClasses()),
    ]),
  runScriptRunner: (scriptJson) =>
    runProgram('java', [...JAVA_OPTIONS, `${KOTLIN_PACKAGE}.ScriptRunnerKt`], scriptJson),
};

const SWIFT_OPTIONS = ['--package-path', path.join(IOS_DIRECTORY, 'KeyboardCore')];

export const swiftCore: KeyboardCore = {
  language: 'Swift',
  compileSources: () => runProgram('swift', ['build', ...SWIFT_OPTIONS, '--build-tests']),
  runUnitTests: () => runProgram('swift', ['test', ...SWIFT_OPTIONS, '--skip-build']),
  runScriptRunner: (scriptJson) =>
    runProgram('swift', ['run', ...SWIFT_OPTIONS, '--skip-build', 'ScriptRunner'], scriptJson),
};

async function listKotlinTestClasses(): Promise<string[]> {
  const testDirectory = path.join(KOTLIN_DIRECTORY, 'src/test/kotlin');
  const filePaths = await readdir(testDirectory, { recursive: true });
  return filePaths
    .filter((filePath) => filePath.endsWith('Test.kt'))
    .map((filePath) => filePath.replace(/\.kt$/, '').replaceAll(path.sep, '.'));
}
