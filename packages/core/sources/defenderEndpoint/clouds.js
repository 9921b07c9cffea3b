import { linkTest } from '../records/links.js';

const government = (graph) => ({
  login: 'login.microsoftonline.us',
  graph,
  machines: 'api-gov.securitycenter.microsoft.us',
});

export const CLOUDS = {
  commercial: {
    login: 'login.microsoftonline.com',
    graph: 'graph.microsoft.com',
    machines: 'api.security.microsoft.com',
    // Tokens are still issued for the API's older name; any other audience is answered with 403.
    machinesAudience: 'api.securitycenter.microsoft.com',
  },
  gcc: {
    login: 'login.microsoftonline.com',
    graph: 'graph.microsoft.com',
    machines: 'api-gcc.securitycenter.microsoft.us',
  },
  'gcc-high': government('graph.microsoft.us'),
  dod: government('dod-graph.microsoft.us'),
};

export const isConsoleLink = linkTest(
  /^(security(center)?\.microsoft\.(com|us)|securitycenter\.windows\.com|security\.apps\.mil)$/,
);
