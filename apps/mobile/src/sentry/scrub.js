import { Platform } from 'react-native';

// A report is rebuilt from the few fields named here. Messages, URLs and everything else are left
// behind, since any free text may quote a key or an alert.

const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
const FUNCTION_NAME = /^[\w$.<>?]{1,80}$/;
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const METHOD = /^(GET|POST|PUT|PATCH|DELETE)$/;
const REQUESTS = ['xhr', 'fetch'];

const ifLike = (pattern, text) => (pattern.test(text ?? '') ? text : undefined);
const ifInteger = (value) => (Number.isInteger(value) ? value : undefined);

/** Keeps only that a request was made, and its status. Any other breadcrumb becomes null. */
export function scrubBreadcrumb({ category, timestamp, data }) {
  if (!REQUESTS.includes(category)) return null;
  return {
    type: 'http',
    category,
    timestamp,
    data: { method: ifLike(METHOD, data?.method), status_code: ifInteger(data?.status_code) },
  };
}

const isOurFrame = ({ filename, lineno }) => BUNDLE.test(filename) && Number.isInteger(lineno);

// The stack parser can take a message's later lines for frames, so a name it quotes is dropped.
const scrubFrame = (frame, message) => ({
  filename: frame.filename,
  function: message.includes(frame.function) ? undefined : ifLike(FUNCTION_NAME, frame.function),
  lineno: frame.lineno,
  colno: ifInteger(frame.colno),
  in_app: frame.in_app,
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type: ifLike(ERROR_CLASS, type) ?? 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: (stacktrace?.frames ?? [])
      .filter(isOurFrame)
      .map((frame) => scrubFrame(frame, String(value))),
  },
});

export function scrubEvent(event) {
  if (!event.exception?.values) return null;
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception.values.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(Boolean),
  };
}
