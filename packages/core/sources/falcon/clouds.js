import { linkTest } from '../records/links.js';

export const API_HOSTS = {
  'us-1': 'api.crowdstrike.com',
  'us-2': 'api.us-2.crowdstrike.com',
  'us-3': 'api.us-3.crowdstrike.com',
  'eu-1': 'api.eu-1.crowdstrike.com',
  'us-gov-1': 'api.laggar.gcw.crowdstrike.com',
  'us-gov-2': 'api.us-gov-2.crowdstrike.mil',
};

export const isConsoleLink = linkTest(/^falcon(\.[a-z0-9-]+){0,2}\.crowdstrike\.(com|mil)$/);
