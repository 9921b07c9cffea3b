// Summaries are never changed in place, so each one's text is worked out once.
const texts = new WeakMap();

/** Everything that a search looks in, in lower case. The server stores the same text. */
export function searchText(alert) {
  let text = texts.get(alert);
  if (text === undefined) {
    const { title, rule, hostName, user, resourceName, resourceId, assignee, id } = alert;
    const fields = [title, rule, hostName, user, resourceName, resourceId, assignee, id];
    text = fields
      .concat(alert.dnsNames, alert.cloudInstanceIds, alert.techniques, alert.indicators)
      .join('\n')
      .toLowerCase();
    texts.set(alert, text);
  }
  return text;
}

/** Indicators are passed around defanged, as in hxxp://evil[.]example, and are pasted that way. */
export function refang(query) {
  return query.replace(/[[(]([.:@])[\])]/g, '$1').replace(/\bhxxp/gi, 'http');
}

/** The words of a query, in lower case. Double quotes, straight or curly, keep words together. */
export function searchTerms(query) {
  const plain = refang(query).toLowerCase().replace(/[“”]/g, '"');
  return [...plain.matchAll(/"([^"]*)"?|[^\s"]+/g)]
    .map(([word, phrase]) => (phrase ?? word).trim())
    .filter(Boolean);
}

/**
 * The alerts that hold every term, anywhere in a field. People type the tail of an address or the
 * middle of a host name, which a word index would not find.
 */
export function searchAlerts(alerts, query) {
  const terms = searchTerms(query);
  if (terms.length === 0) return alerts;
  return alerts.filter((alert) => {
    const text = searchText(alert);
    return terms.every((term) => text.includes(term));
  });
}

/** Does the first search's extra work ahead of time. */
export function prepareSearch(alerts) {
  for (const alert of alerts) searchText(alert);
}
