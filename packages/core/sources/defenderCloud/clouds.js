import { linkTest } from '../records/links.js';

export const CLOUDS = {
  commercial: { login: 'login.microsoftonline.com', arm: 'management.azure.com' },
  'us-government': { login: 'login.microsoftonline.us', arm: 'management.usgovcloudapi.net' },
  china: { login: 'login.chinacloudapi.cn', arm: 'management.chinacloudapi.cn' },
};

export const isConsoleLink = linkTest(/^(ms\.)?portal\.azure\.(com|us|cn)$/);
