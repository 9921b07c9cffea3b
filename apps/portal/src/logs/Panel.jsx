import { Box, Card, Stack, Typography } from '@mui/material';
import { Title } from 'react-admin';

/** A page: its title in the bar, and its panels one under another. */
export function Panels({ title, children }) {
  return (
    // Without a width of its own, a wide table would stretch the layout instead of scrolling.
    <Stack spacing={2} sx={{ py: 2, width: 0, minWidth: '100%' }}>
      <Title title={<span>{title}</span>} />
      {children}
    </Stack>
  );
}

export function Panel({ heading, actions, children }) {
  return (
    <Card component={Stack} spacing={2} sx={{ p: 2 }}>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
        <Typography variant="h6" component="h2" sx={{ flexGrow: 1, overflowWrap: 'anywhere' }}>
          {heading}
        </Typography>
        {actions}
      </Box>
      {children}
    </Card>
  );
}
