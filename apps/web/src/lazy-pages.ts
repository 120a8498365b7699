// Rarely used pages. They form one chunk, which the router loads on demand.
export { InvitationPage } from './pages/organisation/InvitationPage';
export { OrganisationPage } from './pages/organisation/OrganisationPage';
export { KeyRegistrationPage } from './pages/settings/KeyRegistrationPage';
export { LabelList } from './pages/settings/LabelList';
export { LabelPage } from './pages/settings/LabelPage';
export { SecurityKeyList } from './pages/settings/SecurityKeyList';
export { SecurityKeyPage } from './pages/settings/SecurityKeyPage';
export { TemplateList } from './pages/settings/TemplateList';
export { TemplatePage } from './pages/settings/TemplatePage';
