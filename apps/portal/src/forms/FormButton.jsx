import { Box, Button, Dialog, DialogContent, DialogTitle } from '@mui/material';
import { useState } from 'react';
import { useRefresh } from 'react-admin';

import { StepForm } from './StepForm.jsx';

/** Opens a StepForm in a dialog, and reloads the page's data once it is saved. */
export function FormButton({ label, title = label, variant, onSubmit, ...form }) {
  const [isOpen, setOpen] = useState(false);
  const refresh = useRefresh();
  async function save(entered) {
    await onSubmit(entered);
    setOpen(false);
    refresh();
  }
  return (
    <>
      <Button size="small" variant={variant} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <Dialog open fullWidth>
          <DialogTitle>{title}</DialogTitle>
          <DialogContent>
            <Box sx={{ pt: 1 }}>
              <StepForm
                {...form}
                onSubmit={save}
                onCancel={() => setOpen(false)}
                cancelLabel="Cancel"
              />
            </Box>
          </DialogContent>
        </Dialog>
      )}
    </>
  );
}
