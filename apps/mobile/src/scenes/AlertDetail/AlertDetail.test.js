import { summarise } from '@secops/core/alerts/summary.js';
import { makeAlert } from '@secops/core/testing/alerts.js';
import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { setBackend } from '~/backend/current';
import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';
import { renderInApp } from '~/testing/renderInApp';

import { AlertDetail } from './AlertDetail';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const saved = (alert, stale = false) => ({ alert, timeline: [], hosts: [], stale });

async function open({ getAlertDetail, rows = [] }) {
  useLink.setState({ stale: false });
  useAlerts.getState().replace(rows.map(summarise));
  setBackend({ getAlertDetail, onAlertChange: () => () => {}, refresh: async () => {} });
  await renderInApp(<AlertDetail route={{ params: { alertId: 'E1:a1' } }} />);
}

test("the console button opens the vendor's own address", async () => {
  const deepLink = 'https://falcon.crowdstrike.com/activity-v2/detections/a1';
  await open({ getAlertDetail: async () => saved(makeAlert({ deepLink })) });
  await userEvent.press(await screen.findByTestId('alert-detail-console'));
  expect(openURL).toHaveBeenCalledWith(deepLink);
});

test.each([
  'https://falcon.crowdstrike.com.evil.example/a1',
  'http://falcon.crowdstrike.com/a1',
  'https://security.microsoft.com/alerts/a1',
  'tel:0123',
])('a Falcon alert that links to %s gets no console button', async (deepLink) => {
  await open({ getAlertDetail: async () => saved(makeAlert({ deepLink })) });
  await screen.findByTestId('alert-detail-facts');
  expect(screen.queryByTestId('alert-detail-console')).toBeNull();
});

test('a saved copy is marked stale, and takes its status from a newer row', async () => {
  const rows = [makeAlert({ status: 'resolved', updatedAt: '2027-01-02T00:00:00.000Z' })];
  await open({ getAlertDetail: async () => saved(makeAlert(), true), rows });
  await screen.findByTestId('stale-notice');
  expect(screen.getByTestId('alert-detail-status')).toHaveTextContent(/Resolved/);
});

test('when the details cannot be read the row still shows, and Retry loads them', async () => {
  const alert = makeAlert({ title: 'Ransomware', description: 'Files are being renamed.' });
  const getAlertDetail = jest
    .fn(async () => saved(alert))
    .mockRejectedValueOnce(new Error('The server did not answer.'));
  await open({ getAlertDetail, rows: [alert] });
  await screen.findByText('The server did not answer.');
  expect(screen.getByTestId('alert-detail-title')).toHaveTextContent('Ransomware');

  await userEvent.press(screen.getByTestId('alert-detail-retry'));
  expect(await screen.findByText('Files are being renamed.')).toBeOnTheScreen();
});
