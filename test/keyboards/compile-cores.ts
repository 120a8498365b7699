import which from 'which';
import { kotlinCore, swiftCore } from './cores';

const REQUIRED_PROGRAMS = ['java', 'kotlinc', 'ktlint', 'swift'];
const REQUIRED_JARS = ['junit', 'gson'];

export default async function compileCores(): Promise<void> {
  assertToolsInstalled();
  await Promise.all([kotlinCore.compileSources(), swiftCore.compileSources()]);
}

function assertToolsInstalled(): void {
  const missingPrograms = REQUIRED_PROGRAMS.filter((name) => !which.sync(name, { nothrow: true }));
  const missingJars = REQUIRED_JARS.filter((name) => !process.env.CLASSPATH?.includes(name));
  const problems = [
    ...missingPrograms.map((name) => `${name} is not on PATH`),
    ...missingJars.map((name) => `the ${name} jar is not on CLASSPATH`),
  ];
  if (problems.length > 0) {
    throw new Error(`Cannot test the keyboards: ${problems.join('; ')}. See docs/keyboards.md.`);
  }
}
