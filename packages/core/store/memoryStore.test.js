import { test } from 'node:test';
import { storeContract } from '../testing/storeContract.js';
import { createMemoryStore } from './memoryStore.js';

storeContract({
  test,
  makeStore() {
    const store = createMemoryStore();
    return { store, addConnection: store.addConnection };
  },
});
