import { openVendorFetch } from './vendorFetch.web';

const ORIGIN = 'http://localhost:4100';
jest.mock('./fixedServer', () => ({ fixedServerUrl: () => 'http://localhost:4100' }));

function serverAnswers(status, body) {
  const asked = [];
  globalThis.fetch = async (target) => {
    asked.push(target.url ?? target);
    return new Response(JSON.stringify(body), { status });
  };
  return asked;
}

test("in a browser, vendor calls go to the sandbox's simulator", async () => {
  const asked = serverAnswers(200, { simulatorUrl: 'http://127.0.0.1:4200' });
  await (
    await openVendorFetch()
  )('https://vendor.example/oauth2/token');
  expect(asked).toEqual([`${ORIGIN}/sandbox`, 'http://127.0.0.1:4200/vendor.example/oauth2/token']);
});

test('in a browser without a sandbox, no vendor is called at all', async () => {
  const asked = serverAnswers(404, {});
  await expect(openVendorFetch()).rejects.toMatchObject({ reason: 'no_simulator' });
  expect(asked).toEqual([`${ORIGIN}/sandbox`]);
});
