import { Box, Button, TextField } from '@mui/material';
import { useSearchParams } from 'react-router';
import { toInstant } from './Time.jsx';

export const TIME_FILTERS = [
  { name: 'from', label: 'From', type: 'datetime-local' },
  { name: 'to', label: 'To', type: 'datetime-local' },
];

/** The API query for the filters in the address, where they survive a reload and can be shared. */
export function useLogFilter(fields) {
  const [params] = useSearchParams();
  const entries = fields.map(({ name, type }) => {
    const value = params.get(name)?.trim();
    return [name, value && type ? toInstant(value) : value];
  });
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Each field is `{name, label}`, with `choices` (value to label) or a `type`. */
export function LogFilters({ fields }) {
  const [params, setParams] = useSearchParams();

  function apply(event) {
    event.preventDefault();
    setParams([...new FormData(event.currentTarget)].filter(([, value]) => value));
  }

  return (
    <Box
      component="form"
      key={params.toString()}
      aria-label="Filters"
      onSubmit={apply}
      sx={{
        display: 'grid',
        gap: 1.5,
        gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))',
      }}
    >
      {fields.map(({ name, label, choices, type }) => (
        <TextField
          key={name}
          {...{ name, label, type }}
          select={Boolean(choices)}
          defaultValue={params.get(name) ?? ''}
          size="small"
          margin="none"
          slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}
        >
          {choices &&
            Object.entries({ '': 'Any', ...choices }).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
        </TextField>
      ))}
      <Box sx={{ display: 'flex', gap: 1 }}>
        <Button type="submit" variant="outlined">
          Apply filters
        </Button>
        {params.size > 0 && <Button onClick={() => setParams({})}>Clear</Button>}
      </Box>
    </Box>
  );
}
