import { blockRoutes } from './blockRoutes.js';
import { groupRoutes } from './groupRoutes.js';
import { createFirstGroup } from './groups.js';
import { overviewRoutes } from './overviewRoutes.js';
import { rotaRoutes } from './rotaRoutes.js';

export const onCall = {
  onOrganisationCreated: createFirstGroup,

  routes(app, ctx) {
    groupRoutes(app, ctx);
    blockRoutes(app, ctx);
    rotaRoutes(app, ctx);
    overviewRoutes(app, ctx);
  },
};
