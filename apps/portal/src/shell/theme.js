import { createElement } from 'react';
import { defaultDarkTheme, defaultLightTheme } from 'react-admin';

import { CursorPagination } from './CursorPagination.jsx';

const DEEP_BLUE = '#1864ab';

// Nothing is shown as saved before the server has agreed.
const pessimistic = { defaultProps: { mutationMode: 'pessimistic' } };
const noBulkActions = { defaultProps: { bulkActionButtons: false } };

const themeFrom = (base, { primary, bar }) => ({
  ...base,
  palette: {
    ...base.palette,
    contrastThreshold: 4.5,
    primary: { main: primary },
    secondary: { main: primary },
  },
  typography: { ...base.typography, fontFamily: 'system-ui, sans-serif' },
  components: {
    ...base.components,
    MuiAppBar: { styleOverrides: { root: { backgroundColor: bar, color: '#fff' } } },
    MuiButton: { styleOverrides: { root: { textTransform: 'none' } } },
    MuiTextField: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
    MuiFormControl: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
    RaEdit: pessimistic,
    RaDeleteButton: pessimistic,
    RaDatagrid: noBulkActions,
    RaDataTable: noBulkActions,
    RaList: {
      defaultProps: { exporter: false, perPage: 50, pagination: createElement(CursorPagination) },
    },
  },
});

export const lightTheme = themeFrom(defaultLightTheme, { primary: DEEP_BLUE, bar: DEEP_BLUE });
export const darkTheme = themeFrom(defaultDarkTheme, { primary: '#74c0fc', bar: '#1c1c1e' });
