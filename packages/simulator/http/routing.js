/** Finds the route `{method, path: RegExp}` for a request, with its decoded groups as `params`. */
export function findRoute(routes, request) {
  for (const route of routes) {
    const match = route.method === request.method && route.path.exec(request.path);
    if (match)
      return { route, params: match.slice(1).map((part) => part && decodeURIComponent(part)) };
  }
  return { route: null, params: [] };
}
