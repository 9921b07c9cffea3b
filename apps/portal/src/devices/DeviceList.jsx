import { dateTime } from '../shell/dateTime.js';
import { RecordTable } from '../shell/RecordTable.jsx';

const PLATFORMS = { ios: 'iOS', android: 'Android', web: 'Browser' };

const columns = {
  Member: (device) => device.memberName,
  Device: (device) => device.name,
  Platform: (device) => PLATFORMS[device.platform],
  Registered: (device) => dateTime(device.createdAt),
  'Last seen': (device) => dateTime(device.lastSeenAt),
};

const removal = {
  label: 'Remove',
  title: (device) => `Remove this device of ${device.memberName}?`,
  content: 'It is signed out, and gets no more pages.',
};

export const DeviceList = () => (
  <RecordTable
    resource="devices"
    columns={columns}
    removal={removal}
    empty="No devices yet. One is listed here when a member signs in to the app."
  />
);
