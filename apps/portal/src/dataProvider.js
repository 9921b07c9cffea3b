import { api } from './api.js';

const pathOf = (resource, id) => `/${resource}/${encodeURIComponent(id)}`;

// react-admin asks for page numbers and the server hands out cursors: this maps one to the other.
const cursors = new Map();

async function readPage(resource, query, page) {
  const keyOf = (number) => JSON.stringify([resource, query, number]);
  if (page > 1 && !cursors.has(keyOf(page))) await readPage(resource, query, page - 1);
  const cursor = cursors.get(keyOf(page));
  if (page > 1 && !cursor) return { items: [], nextCursor: null };
  const reply = await api(`/${resource}`, { searchParams: { ...query, cursor } });
  cursors.set(keyOf(page + 1), reply.nextCursor);
  return reply;
}

// The server refuses fields that it does not take, and a form hands back the whole record.
const changedFields = (data, before = {}) =>
  Object.fromEntries(
    Object.entries(data).filter(
      ([name, value]) => name !== 'id' && JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

export const dataProvider = {
  async getList(resource, { filter, pagination: { page = 1, perPage } = {} }) {
    const { items, nextCursor } = await readPage(resource, { ...filter, limit: perPage }, page);
    return {
      data: items,
      pageInfo: { hasPreviousPage: page > 1, hasNextPage: Boolean(nextCursor) },
    };
  },
  getOne: async (resource, { id }) => ({ data: await api(pathOf(resource, id)) }),
  async getMany(resource, { ids }) {
    const { items } = await api(`/${resource}`);
    return { data: items.filter(({ id }) => ids.includes(id)) };
  },
  create: async (resource, { data }) => ({
    data: await api(`/${resource}`, { method: 'POST', json: data }),
  }),
  async update(resource, { id, data, previousData }) {
    const json = changedFields(data, previousData);
    if (Object.keys(json).length === 0) return { data: previousData };
    return { data: await api(pathOf(resource, id), { method: 'PATCH', json }) };
  },
  async delete(resource, { id, previousData }) {
    await api(pathOf(resource, id), { method: 'DELETE' });
    return { data: previousData ?? { id } };
  },
};
