import { ShownOnce } from '../shell/ShownOnce.jsx';

export function SecretDialog({ secret, onClose }) {
  return (
    <ShownOnce
      label="Signing secret"
      value={secret}
      advice="The receiver checks each request’s signature with this."
      onDone={onClose}
    />
  );
}
