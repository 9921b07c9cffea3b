import { idType, runAll } from './statements.js';

export function up(db, engine) {
  const id = idType(engine);
  const org = `org_id ${id} not null references organisations (id)`;
  const ownedBy = (column, table) =>
    `${column} ${id} not null references ${table} (id) on delete cascade`;
  return runAll(db, [
    `create table paging_groups (
       id ${id} primary key,
       ${org},
       name text not null,
       everyone integer not null,
       sources text not null
     )`,
    `create table group_members (
       ${org},
       ${ownedBy('group_id', 'paging_groups')},
       ${ownedBy('member_id', 'members')},
       primary key (group_id, member_id)
     )`,

    `create table rotas (
       id ${id} primary key,
       ${org},
       ${ownedBy('group_id', 'paging_groups')},
       pattern text not null,
       ends_at bigint not null
     )`,
    `create table on_call_blocks (
       id ${id} primary key,
       ${org},
       ${ownedBy('group_id', 'paging_groups')},
       ${ownedBy('member_id', 'members')},
       rota_id ${id} references rotas (id) on delete cascade,
       starts_at bigint not null,
       ends_at bigint not null
     )`,
    `create index on_call_blocks_by_end on on_call_blocks (org_id, ends_at, starts_at)`,

    `create table devices (
       id ${id} primary key,
       ${org},
       ${ownedBy('member_id', 'members')},
       ${ownedBy('session_id', 'sessions')} unique,
       token_hash ${id} not null,
       name text not null,
       platform text not null,
       created_at bigint not null,
       unique (org_id, token_hash)
     )`,
    `create index devices_by_member on devices (member_id)`,

    // `state` is held (a bundle filling until `send_at`), sent or dropped.
    `create table pages (
       id ${id} primary key,
       ${org},
       ${ownedBy('member_id', 'members')},
       kind text not null,
       state text not null,
       alert_id ${id},
       source text,
       connection_id ${id},
       severity_rank integer not null,
       title text not null,
       count integer not null,
       created_at bigint not null,
       send_at bigint not null,
       delivered_at bigint
     )`,
    `create index pages_by_member on pages (member_id, state, send_at)`,
    `create index pages_by_state on pages (state, send_at)`,
    `create index pages_by_kind on pages (org_id, kind, state, send_at)`,

    // The alerts that pages still stand for. Those that went on the same pages form a set, so that
    // a storm costs one row for each alert however many people it pages.
    `create table paged_alerts (
       org_id ${id} not null,
       alert_id ${id} not null,
       set_id ${id} not null,
       source text not null,
       connection_id ${id},
       severity_rank integer not null,
       title text not null,
       primary key (org_id, alert_id, set_id)
     )`,
    `create index paged_alerts_by_set on paged_alerts (set_id)`,
    `create table page_sets (
       org_id ${id} not null,
       ${ownedBy('page_id', 'pages')},
       set_id ${id} not null,
       primary key (page_id, set_id)
     )`,
    `create index page_sets_by_set on page_sets (set_id)`,

    `create table page_receipts (
       org_id ${id} not null,
       ${ownedBy('page_id', 'pages')},
       ${ownedBy('device_id', 'devices')},
       primary key (page_id, device_id)
     )`,
    `create index page_receipts_by_device on page_receipts (device_id)`,
  ]);
}
