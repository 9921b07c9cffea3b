import { makeSummary } from '@secops/core/testing/summaries.js';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import * as frames from '~/components/RowFrame';
import { useAlerts } from '~/stores/alerts';
import { showConnections } from '~/stores/connections';
import { useFilters } from '~/stores/filters';

import { connectionTo, showList } from './testing/showList';

const press = (testID) => fireEvent.press(screen.getByTestId(testID));
const rows = () => screen.queryAllByTestId('alert-list-row');
const arrive = (...items) => act(() => useAlerts.getState().apply({ items }));
const twoHoursAgo = () => new Date(Date.now() - 125 * 60_000).toISOString();

describe('a row', () => {
  test('is read as one sentence', async () => {
    const fields = { score: 95, host: 'fin-ws-1', assignee: 'ana@example.com' };
    await showList({
      alerts: [makeSummary({ title: 'LSASS dump', detectedAt: twoHoursAgo(), ...fields })],
    });
    expect(rows()[0]).toHaveAccessibleName(
      'Critical, Falcon, 2 hours ago, LSASS dump, fin-ws-1, New, ana is assigned',
    );
  });

  test("gives the vendor's word when that is the more severe, and says when nobody rated it", async () => {
    await showList({
      alerts: [
        makeSummary({ nativeId: 'a', score: 60, vendorSeverity: 'High' }),
        makeSummary({ nativeId: 'b', score: null }),
      ],
    });
    expect(rows()[0]).toHaveTextContent(/Medium.*Falcon says High/);
    expect(rows()[1]).toHaveTextContent(/Unrated/);
  });

  test('does not let a title turn its text around', async () => {
    await showList({ alerts: [makeSummary({ title: 'invoice\u202Efdp.exe' })] });
    expect(rows()[0]).toHaveTextContent(/invoice.+fdp\.exe/);
    expect(rows()[0]).not.toHaveTextContent(/\u202E/);
  });

  test('is drawn again only when its own alert changes', async () => {
    const fetchRows = () => ['a', 'b', 'c'].map((nativeId) => makeSummary({ nativeId }));
    const drawn = jest.spyOn(frames, 'RowFrame');
    await showList({ alerts: fetchRows() });

    drawn.mockClear();
    await act(() => useAlerts.getState().replace(fetchRows()));
    expect(drawn).not.toHaveBeenCalled();

    await arrive(makeSummary({ nativeId: 'b', status: 'acknowledged' }));
    expect(drawn.mock.calls.map(([{ label }]) => label)).toEqual([
      expect.stringMatching(/Alert b.*Acknowledged/),
    ]);
    drawn.mockRestore();
  });
});

describe('an empty list', () => {
  test('acceptance 1: with no sources it offers to connect one', async () => {
    await showList({ mode: 'personal', role: 'admin', connections: [] });
    expect(screen.getByText('No sources connected')).toBeVisible();
    await fireEvent.press(screen.getByRole('button', { name: 'Connect a source' }));
    expect(await screen.findByText('Connections screen')).toBeVisible();
  });

  test('sends a member with no sources to an admin', async () => {
    await showList({ connections: [] });
    expect(screen.getByText(/Ask an admin/)).toBeVisible();
    expect(screen.queryByTestId('alert-list-empty-action')).toBeNull();
  });

  const throttled = { problem: { kind: 'throttled', message: 'Slow down.' } };
  test.each([
    ['every source has answered', {}, 'No open alerts'],
    ['the cache is loading', { link: { loaded: false, stale: true } }, 'Checking for alerts'],
    ['the cache is unconfirmed', { link: { stale: true } }, 'Checking for alerts'],
    ['connections are not known yet', { link: { stale: true }, connections: [] }, 'Checking'],
    ['a source has yet to sync', { source: { lastSyncedAt: null } }, 'Checking for alerts'],
    ['the phone is offline', { link: { online: false } }, 'Cannot check for alerts'],
    [
      'the server is silent',
      { link: { stale: true, problem: { kind: 'timeout', message: 'No answer.' } } },
      'Cannot check for alerts',
    ],
    ['keys are refused', { source: { status: 'auth_failed' } }, 'Alerts may be missing'],
    ['a source is unreachable', { source: { status: 'unreachable' } }, 'Alerts may be missing'],
    ['a source is throttled', { source: throttled }, 'Alerts may be missing'],
    ['polling has stopped', { source: { lastSyncedAt: twoHoursAgo() } }, 'Alerts may be missing'],
    ['a record was unreadable', { source: { unreadableCount: 1 } }, 'Alerts may be missing'],
    ['alerts did not fit', { link: { truncated: true } }, 'Alerts may be missing'],
  ])('when %s', async (_, { source, ...state }, words) => {
    await showList({ connections: [connectionTo('E1'), connectionTo('C2', source)], ...state });
    expect(screen.getByTestId('alert-list-empty')).toHaveTextContent(words, { exact: false });
  });
});

test('two tenants of one source can be told apart, until one is removed', async () => {
  const [eu, us] = ['EU', 'US'].map((id) => connectionTo('E1', { id, label: id }));
  const alerts = ['EU', 'US'].map((id) => makeSummary({ nativeId: id, connectionId: id }));
  await showList({ alerts, connections: [eu, us] });

  await press('alert-list-filters');
  expect(screen.getByTestId('alert-list-filter-US')).toHaveTextContent('Falcon · US1');
  await press('alert-list-filter-US');
  await press('alert-list-filters-show');
  expect(rows().map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringContaining('Alert US'),
  ]);

  await act(() => {
    useAlerts.getState().apply({ removed: ['E1:US'] });
    showConnections([eu]);
  });
  expect(rows()[0]).toHaveTextContent(/Alert EU/);
});

describe('freshness', () => {
  test('names a throttled source and counts unreadable records', async () => {
    const problem = { kind: 'throttled', message: 'GuardDuty asked us to slow down.' };
    const connections = [
      connectionTo('E1', { unreadableCount: 3 }),
      connectionTo('C2', { problem, lastSyncedAt: twoHoursAgo() }),
    ];
    await showList({ connections });
    expect(screen.getByText('GuardDuty · Main: throttled')).toBeVisible();
    expect(screen.getByText('3 records could not be read')).toBeVisible();

    await press('alert-list-freshness');
    expect(screen.getByTestId('alert-list-source-C2')).toHaveTextContent(
      /Throttled.*slow down\. Last synced 2 hours ago/,
    );
  });

  test('tells keys that are gone from keys that were refused', async () => {
    const problem = { kind: 'auth_failed', reason: 'keys_missing', message: 'Enter them again.' };
    await showList({ connections: [connectionTo('E1', { status: 'auth_failed', problem })] });
    expect(screen.getByText('Falcon · Main: keys needed')).toBeVisible();
  });

  test('a pull refreshes', async () => {
    const backend = { refresh: jest.fn(async () => {}) };
    await showList({ backend });
    await act(() => screen.getByTestId('alert-list-rows').props.refreshControl.props.onRefresh());
    expect(backend.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('when open alerts do not fit on the device', () => {
  const held = makeSummary({ nativeId: 'held', host: 'db-1', minute: 1 });
  const search = (text) => fireEvent.changeText(screen.getByTestId('alert-list-search'), text);

  test('the list says so, and a search also asks the server', async () => {
    const overflow = makeSummary({ nativeId: 'overflow', host: 'db-1' });
    const backend = { findAlerts: jest.fn(async () => [held, overflow]) };
    await showList({ alerts: [held], link: { truncated: true }, backend });
    expect(screen.getByTestId('alert-list-overflow-notice')).toBeVisible();

    await search('db-1');
    await waitFor(() => expect(rows()).toHaveLength(2), { timeout: 20_000 });
    expect(backend.findAlerts).toHaveBeenLastCalledWith(
      expect.objectContaining({ q: 'db-1', status: 'new,acknowledged,in_progress' }),
    );
  });

  test('a server that cannot be searched is not taken for no match', async () => {
    const backend = { findAlerts: () => Promise.reject(new Error('No answer.')) };
    await showList({ alerts: [held], link: { truncated: true }, backend });
    await search('web-9');
    const notice = screen.findByText('The server could not be searched', {}, { timeout: 20_000 });
    expect(await notice).toBeVisible();
  });
});

describe('selecting', () => {
  const allOk = async (ids) => ({ results: ids.map((alertId) => ({ alertId, ok: true })) });

  test('is not offered to a viewer', async () => {
    await showList({ role: 'viewer', alerts: [makeSummary()] });
    await fireEvent(rows()[0], 'longPress');
    expect(screen.queryByTestId('alert-list-select')).toBeNull();
    expect(screen.queryByTestId('alert-list-bulk-ack')).toBeNull();
  });

  test('acts on neither an arrival nor an alert that a filter has since hidden', async () => {
    const backend = { actOnMany: jest.fn(allOk) };
    const alerts = [makeSummary({ nativeId: 'high', score: 75 }), makeSummary({ nativeId: 'mid' })];
    await showList({ alerts, backend });

    await press('alert-list-select');
    await press('alert-list-select-all');
    await act(() => useFilters.getState().toggle('severities', 'high'));
    await arrive(makeSummary({ nativeId: 'late', score: 75, minute: 5 }));
    expect(screen.getByTestId('alert-list-arrivals')).toHaveTextContent(/1 new, 1 high/);

    await press('alert-list-bulk-ack');
    expect(await screen.findByText('1 alert is now acknowledged')).toBeVisible();
    expect(backend.actOnMany.mock.calls[0][0]).toEqual(['E1:high']);
    expect(rows()).toHaveLength(2);
  });

  test('lists what failed or could not be sent, and keeps it selected', async () => {
    const alerts = [
      makeSummary({ nativeId: 'fine' }),
      makeSummary({ nativeId: 'refused' }),
      makeSummary({ nativeId: 'cloud', source: 'C1' }),
      makeSummary({ nativeId: 'finding', source: 'C2' }),
    ];
    const result = (alertId) => ({ alertId, ok: alertId !== 'E1:refused', error: 'No scope.' });
    await showList({
      alerts,
      backend: { actOnMany: async (ids) => ({ results: ids.map(result) }) },
    });

    await press('alert-list-select');
    await press('alert-list-select-all');
    await press('alert-list-bulk-ack');

    const report = within(await screen.findByTestId('alert-list-bulk-report'));
    for (const words of [
      '2 alerts were not changed',
      '2 alerts are now acknowledged',
      'No scope.',
      'Alert refused',
      'GuardDuty has no “Acknowledged” status.',
      'Alert finding',
    ]) {
      expect(report.getByText(words)).toBeOnTheScreen();
    }
    await fireEvent.press(report.getByRole('button', { name: 'Done' }));
    expect(screen.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });
});
