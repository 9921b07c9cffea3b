import { Box, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { useState } from 'react';
import { Loaded } from '../logs/Loaded.jsx';
import { Panel } from '../logs/Panel.jsx';
import { PlainTable } from '../logs/PlainTable.jsx';
import { Time } from '../logs/Time.jsx';
import { endpointPath, useRoute } from './requests.js';

const SPANS = { 24: '24 hours', 168: '7 days' };
const HEIGHT = 120;

// Failures are striped, so the two differ by more than colour.
const FILLS = {
  succeeded: { bgcolor: 'success.main' },
  failed: {
    bgcolor: 'error.main',
    backgroundImage: 'repeating-linear-gradient(45deg, transparent 0 4px, #fff9 4px 6px)',
  },
};

const COLUMNS = {
  Hour: ({ hour }) => <Time value={hour} />,
  Succeeded: ({ succeeded }) => succeeded,
  Failed: ({ failed }) => failed,
};

const row = { display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 };

function Bars({ hours, span }) {
  const total = (kind) => hours.reduce((sum, hour) => sum + hour[kind], 0);
  const peak = Math.max(...hours.map(({ succeeded, failed }) => succeeded + failed));
  if (peak === 0) return <Typography>No attempts in the last {span}.</Typography>;

  return (
    <>
      <Typography variant="body2" component="div" sx={row}>
        {Object.entries(FILLS).map(([kind, fill]) => (
          <span key={kind}>
            <Box
              component="span"
              sx={{ ...fill, display: 'inline-block', width: 12, height: 12, mr: 0.75 }}
            />
            {total(kind).toLocaleString()} {kind}
          </span>
        ))}
        <span>Busiest hour: {peak.toLocaleString()}</span>
      </Typography>
      <div>
        <Box
          role="img"
          aria-label={`${total('succeeded')} succeeded and ${total('failed')} failed in the last ${span}`}
          sx={{
            display: 'flex',
            height: HEIGHT,
            columnGap: '0.2%',
            borderBottom: 1,
            borderColor: 'text.secondary',
          }}
        >
          {hours.map((hour) => (
            <Box
              key={hour.hour}
              title={`${new Date(hour.hour).toLocaleString()}: ${hour.succeeded} succeeded, ${hour.failed} failed`}
              sx={{ flex: 1, display: 'flex', flexDirection: 'column-reverse' }}
            >
              {Object.entries(FILLS).map(
                ([kind, fill]) =>
                  hour[kind] > 0 && (
                    <Box
                      key={kind}
                      sx={fill}
                      style={{ height: `${(100 * hour[kind]) / peak}%`, minHeight: 3 }}
                    />
                  ),
              )}
            </Box>
          ))}
        </Box>
        <Typography variant="caption" sx={{ ...row, justifyContent: 'space-between' }}>
          <span>{span} ago</span>
          <span>Now</span>
        </Typography>
      </div>
      <Box component="details" sx={{ typography: 'body2' }}>
        <summary>Show as a table</summary>
        <PlainTable
          label="Hours with attempts"
          columns={COLUMNS}
          records={hours.filter(({ succeeded, failed }) => succeeded + failed > 0)}
          keyOf={({ hour }) => hour}
        />
      </Box>
    </>
  );
}

export function AttemptsChart({ endpointId }) {
  const [hours, setHours] = useState('24');
  const query = useRoute(`${endpointPath(endpointId)}/stats`, { searchParams: { hours } });

  return (
    <Panel
      heading="Attempts each hour"
      actions={
        <ToggleButtonGroup
          exclusive
          size="small"
          aria-label="Period"
          value={hours}
          onChange={(_event, chosen) => setHours(chosen ?? hours)}
        >
          {Object.entries(SPANS).map(([value, label]) => (
            <ToggleButton
              key={value}
              value={value}
              sx={{ color: 'text.primary', textTransform: 'none' }}
            >
              {label}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      }
    >
      <Loaded query={query}>{({ items }) => <Bars hours={items} span={SPANS[hours]} />}</Loaded>
    </Panel>
  );
}
