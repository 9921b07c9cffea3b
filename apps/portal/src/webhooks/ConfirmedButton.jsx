import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useState } from 'react';

/** Runs `command` after a question. `toRequest` makes its body from the fields among the children. */
export function ConfirmedButton({
  label,
  question,
  command,
  toRequest,
  color,
  disabled,
  children,
}) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function submit(event) {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.currentTarget));
    command.mutate(toRequest?.(fields), { onSuccess: close });
  }

  return (
    <>
      <Button variant="outlined" {...{ color, disabled }} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && (
        <Dialog open fullWidth onClose={close}>
          <form onSubmit={submit}>
            <DialogTitle sx={{ overflowWrap: 'anywhere' }}>{question}</DialogTitle>
            <DialogContent sx={{ display: 'grid', gap: 2, typography: 'body1' }}>
              {children}
            </DialogContent>
            <DialogActions>
              <Button onClick={close}>Cancel</Button>
              <Button type="submit" variant="contained" color={color} disabled={command.isPending}>
                {label}
              </Button>
            </DialogActions>
          </form>
        </Dialog>
      )}
    </>
  );
}
