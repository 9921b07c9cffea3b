import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useNotify } from 'react-admin';

/** A secret that the server will not give again. Only Done closes it, so no stray click loses it. */
export function ShownOnce({ label, value, advice, onDone }) {
  const notify = useNotify();
  const copy = () =>
    navigator.clipboard.writeText(value).then(
      () => notify('Copied'),
      () => notify('Not copied. Select the text and copy it.', { type: 'error' }),
    );
  return (
    <Dialog open fullWidth>
      <DialogTitle>Copy it now: it is shown once</DialogTitle>
      <DialogContent>
        <DialogContentText gutterBottom>{advice}</DialogContentText>
        <TextField
          label={label}
          value={value}
          onFocus={({ target }) => target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={copy}>Copy</Button>
        <Button variant="contained" onClick={onDone}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
