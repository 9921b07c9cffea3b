import { invitationRoutes } from './invitationRoutes.js';
import { memberRoutes } from './memberRoutes.js';

export const members = {
  routes(app, ctx) {
    memberRoutes(app, ctx);
    invitationRoutes(app, ctx);
  },
};
