import type { RoutePlugin } from '../dependencies';
import { appAssociationRoutes } from './app-association';
import { browserSignInRoutes } from './browser-sign-in';
import { invitationRoutes } from './invitations';
import { labelRoutes } from './labels';
import { organisationRoutes } from './organisation';
import { securityKeyRoutes } from './security-keys';
import { sessionRoutes } from './sessions';
import { templateRoutes } from './templates';
import { userRoutes } from './users';

/** Every route about people and their settings, as opposed to secrets and envelopes. */
export const accountRoutes: RoutePlugin = (server, dependencies, done) => {
  server.register(sessionRoutes, dependencies);
  server.register(browserSignInRoutes, dependencies);
  server.register(userRoutes, dependencies);
  server.register(organisationRoutes, dependencies);
  server.register(invitationRoutes, dependencies);
  server.register(templateRoutes, dependencies);
  server.register(labelRoutes, dependencies);
  server.register(securityKeyRoutes, dependencies);
  server.register(appAssociationRoutes, dependencies);
  done();
};
