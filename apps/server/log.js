import { pino } from 'pino';

// Only named fields are logged: headers hold tokens, query strings hold codes and search terms,
// and a driver's error can carry the whole row that it refused.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

/** JSON lines, on stderr unless told otherwise. */
export function openLog(level, destination = process.stderr) {
  return pino(
    {
      level,
      serializers,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}
