import { BUILT_PAGE_DIRECTORIES } from '../src/paths';
import { runServer } from '../src/run-server';
import { exitWithError } from '../src/startup-error';
import { createDevDependencies } from './dev-dependencies';
import { startSmtpSink } from './smtp-sink';

try {
  const dependencies = await createDevDependencies(process.env, await startSmtpSink());
  await runServer({ ...dependencies, pageDirectories: BUILT_PAGE_DIRECTORIES });

  const { publicUrl } = dependencies.config;
  console.log(`
Ebbkey is running with test sign-in.
  API        ${publicUrl}
  Web app    ${publicUrl}/app
  Sent mail  ${publicUrl}/dev/mail
`);
} catch (error) {
  exitWithError(error);
}
