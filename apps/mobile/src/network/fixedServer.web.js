/** The web build is served by its server, which takes no calls from other origins. */
export const fixedServerUrl = () => location.origin;
