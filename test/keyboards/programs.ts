import { execFile } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const ANDROID_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/android');
export const IOS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/ios');

/**
 * Runs a program from PATH in the repository root and returns its standard output.
 * @throws with all of the program's output if its exit code is not zero.
 */
export function runProgram(program: string, args: string[], input?: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = execFile(program, args, { cwd: REPOSITORY_DIRECTORY }, (error, stdout) => {
      if (error === null) resolve(stdout);
      else reject(new Error(`${error.message}\n${stdout}`));
    });
    child.stdin?.end(input);
  });
}
