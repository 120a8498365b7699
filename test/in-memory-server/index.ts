export { joinOrganisation } from './account';
export { insertEnvelope, recordSubmission } from './envelopes';
export { insertSecret, recordAccess } from './secrets';
export { startInMemoryServer, type InMemoryServer } from './server';
export { generateId, type AccountRecord } from './store';
