import { Box } from '@mui/material';
import { AppBar, Layout, TitlePortal, useGetIdentity, UserMenu } from 'react-admin';

function PortalBar() {
  const { identity } = useGetIdentity();
  return (
    <AppBar alwaysOn color="primary" userMenu={<UserMenu label={identity?.fullName} />}>
      <TitlePortal component="h1" />
    </AppBar>
  );
}

export const PortalLayout = ({ children }) => (
  <Layout appBar={PortalBar} appBarAlwaysOn>
    <Box sx={{ pt: 1, pb: 3 }}>{children}</Box>
  </Layout>
);
