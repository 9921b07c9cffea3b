import { useIsFocused } from '@react-navigation/native';

import { AssignSheet } from './AssignSheet';
import { CommentSheet } from './CommentSheet';
import { StatusSheet } from './StatusSheet';

const SHEETS = { status: StatusSheet, assign: AssignSheet, comment: CommentSheet };

/** The open sheet, if any. It waits out of sight while a notification has put another alert on top. */
export function ActionSheets({ open, alert, runner, onClose }) {
  const focused = useIsFocused();
  const OpenSheet = SHEETS[open];
  if (!OpenSheet || !focused) return null;
  const send = (fields) => runner.act(alert, { action: open, ...fields });
  return <OpenSheet alert={alert} onSend={send} onClose={onClose} />;
}
