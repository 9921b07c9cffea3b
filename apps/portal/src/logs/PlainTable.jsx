import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';

/** `columns` maps each heading to a function that draws a record's cell. */
export function PlainTable({ label, columns, records, keyOf = (record) => record.id }) {
  return (
    <TableContainer tabIndex={0} role="region" aria-label={label}>
      <Table size="small">
        <TableHead>
          <TableRow>
            {Object.keys(columns).map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {records.map((record) => (
            <TableRow key={keyOf(record)}>
              {Object.entries(columns).map(([heading, draw]) => (
                <TableCell
                  key={heading}
                  sx={{ py: 1.25, maxWidth: 320, overflowWrap: 'break-word' }}
                >
                  {draw(record)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
