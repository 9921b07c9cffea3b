import { Box } from '@mui/material';

const style = {
  m: 0,
  p: 1.5,
  maxHeight: 420,
  overflow: 'auto',
  borderRadius: 1,
  bgcolor: 'action.hover',
  fontSize: '0.8125rem',
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
};

/** Text that someone else wrote, exactly as it came. */
export function PlainText({ label, children }) {
  return (
    <Box component="pre" role="group" aria-label={label} tabIndex={0} sx={style}>
      {children}
    </Box>
  );
}
