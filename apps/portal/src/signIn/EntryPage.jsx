import { AppBar, Box, CssBaseline, Paper, Stack, Toolbar, Typography } from '@mui/material';

/** The frame of each page that is seen before signing in. */
export const EntryPage = ({ title, children }) => (
  <>
    <CssBaseline />
    <AppBar position="static" elevation={0}>
      <Toolbar variant="dense">
        <Typography variant="h6" component="p">
          Security Operations Alerts
        </Typography>
      </Toolbar>
    </AppBar>
    <Box component="main" sx={{ maxWidth: 480, mx: 'auto', px: 2, py: 6 }}>
      <Stack component={Paper} variant="outlined" spacing={2} sx={{ p: 3 }}>
        <Typography variant="h5" component="h1">
          {title}
        </Typography>
        {children}
      </Stack>
    </Box>
  </>
);
