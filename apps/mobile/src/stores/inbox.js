import pLimit from 'p-limit';
import { create } from 'zustand';

import { reportFailure } from '~/backend/lifecycle';
import { KEYS } from '~/storage/keys';
import { keyValue } from '~/storage/keyValue';

const KEPT = 100;

/** Newest first: `{id, kind, alertId, title, severity, count, receivedAt, read, shown}`. */
export const useInbox = create(() => ({ messages: [], loaded: false }));

export const useUnreadCount = () =>
  useInbox(({ messages }) => messages.filter(({ read }) => !read).length);

// Not a persisted slice: a page may be confirmed only once its write is known to have worked.
const inTurn = pLimit(1);

async function load() {
  if (!useInbox.getState().loaded) {
    const stored = await keyValue.get(KEYS.inbox);
    useInbox.setState({ messages: Array.isArray(stored) ? stored : [], loaded: true });
  }
  return useInbox.getState().messages;
}

function save(messages) {
  useInbox.setState({ messages });
  return keyValue.set(KEYS.inbox, messages);
}

export const readInbox = () => inTurn(load);

/** Adds a message, or updates the one with its id. Rejects if the disk refuses it. */
export const fileMessage = (message) =>
  inTurn(async () => {
    const messages = await load();
    const isSame = ({ id }) => id === message.id;
    const arrival = { ...message, receivedAt: new Date().toISOString(), read: false };
    await save(
      messages.some(isSame)
        ? messages.map((each) => (isSame(each) ? { ...each, ...message } : each))
        : [arrival, ...messages].slice(0, KEPT),
    );
  });

export const markRead = (ids) =>
  inTurn(async () => {
    const messages = await load();
    const changes = ({ id, read }) => !read && ids.includes(id);
    if (!messages.some(changes)) return;
    await save(messages.map((each) => (changes(each) ? { ...each, read: true } : each)));
  }).catch(reportFailure);

export const emptyInbox = () => inTurn(() => useInbox.setState({ messages: [], loaded: true }));
