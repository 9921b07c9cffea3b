import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { makeAlert } from '#core/testing/alerts.js';
import { storeContract } from '#core/testing/storeContract.js';
import { newConnection } from '#core/store/memoryStore.js';
import { addOrganisation, createScope, onEachEngine, openTestContext } from '../testing/index.js';

onEachEngine('The SQL store', (engine) => {
  const scope = createScope();
  const refuser = {
    onChange(trx, ctx, orgId, changes) {
      if (changes.refuse) throw new Error('refused');
    },
  };
  let opened;
  before(async () => (opened = await openTestContext(scope, { engine, extraFeatures: [refuser] })));
  after(scope.close);

  async function makeStore() {
    const { ctx } = opened;
    const { id: orgId } = await addOrganisation(opened);
    function addConnection(fields) {
      const { id, source, ...state } = newConnection(fields);
      const row = { id, orgId, source, credentials: '', credentialsVersion: 1, createdAt: 0 };
      return ctx.db
        .insertInto('connections')
        .values({ ...row, state: JSON.stringify(state) })
        .execute();
    }
    return { store: ctx.orgs.storeFor(orgId), addConnection };
  }

  storeContract({ test, makeStore });

  test('keeps nothing of a change set when a feature fails', async () => {
    const { store } = await makeStore();
    const changes = { alerts: [{ alert: makeAlert(), memo: null }], refuse: true };
    await assert.rejects(
      store.update(() => changes),
      /refused/,
    );
    assert.equal((await store.read((view) => view.getAlerts(['E1:a1']))).size, 0);
  });
});
