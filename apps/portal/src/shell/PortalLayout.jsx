import { Box } from '@mui/material';
import { AppBar, Layout, TitlePortal } from 'react-admin';

const PortalBar = () => (
  <AppBar color="primary">
    <TitlePortal component="h1" />
  </AppBar>
);

export const PortalLayout = ({ children }) => (
  <Layout appBar={PortalBar}>
    <Box sx={{ pt: 1, pb: 3 }}>{children}</Box>
  </Layout>
);
