import { METHOD_NAMES } from '../account/methodNames.js';
import { dateTime } from '../shell/dateTime.js';
import { RecordTable } from '../shell/RecordTable.jsx';

const CLIENTS = { phone: 'Phone', web: 'App in a browser', portal: 'Portal' };

const columns = {
  Member: (session) => session.memberName,
  Where: (session) => (session.current ? 'This browser' : CLIENTS[session.client]),
  'Signed in with': (session) => METHOD_NAMES[session.method] ?? session.method,
  Address: (session) => session.address,
  'Last used': (session) => dateTime(session.lastUsedAt),
};

const removal = {
  label: 'End',
  title: (session) => `End this session of ${session.memberName}?`,
  content: 'It is signed out at once. A signed-out phone gets no pages.',
};

export const SessionList = () => (
  <RecordTable resource="sessions" columns={columns} removal={removal} />
);
