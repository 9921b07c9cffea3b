import { idType, runAll } from './statements.js';

export function up(db, engine) {
  const id = idType(engine);
  const keyOnly = engine === 'sqlite' ? 'without rowid' : '';
  // Open rows lie scattered among closed ones, so SQLite filters them from this index alone.
  // PostgreSQL caps the size of an index entry.
  const filtered =
    engine === 'sqlite' ? ', source, status, connection_id, assignee, search_text' : '';
  return runAll(db, [
    // `state` is the rest of the Connection, as JSON.
    `create table connections (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       source text not null,
       credentials text not null,
       credentials_version integer not null,
       state text not null,
       created_at bigint not null
     )`,

    // Changes at or below `forgotten` can no longer be listed.
    `create table change_counters (
       org_id ${id} primary key references organisations (id),
       latest bigint not null,
       forgotten bigint not null
     )`,

    // What lists read. An alert is open while `closed_at` is null.
    `create table alerts (
       org_id ${id} not null,
       id ${id} not null,
       connection_id ${id},
       source ${id} not null,
       severity_rank integer not null,
       status ${id} not null,
       assignee text,
       host_id ${id},
       other_host_ids text,
       resource_id ${id},
       detected_at bigint not null,
       closed_at bigint,
       change_number bigint not null,
       search_text text not null,
       summary text not null,
       primary key (org_id, id)
     )`,
    `create index alerts_by_change on alerts (org_id, change_number)`,
    `create index open_alerts_by_time on alerts (org_id, detected_at, id ${filtered})
     where closed_at is null`,
    `create index open_alerts_by_severity
     on alerts (org_id, severity_rank, detected_at, id, source, status, connection_id)
     where closed_at is null`,
    `create index closed_alerts_by_time on alerts (org_id, detected_at, id)
     where closed_at is not null`,
    `create index closed_alerts_by_severity on alerts (org_id, severity_rank, detected_at, id)
     where closed_at is not null`,
    `create index closed_alerts_by_age on alerts (org_id, closed_at) where closed_at is not null`,
    `create index alerts_by_host on alerts (org_id, host_id) where host_id is not null`,
    `create index alerts_with_other_hosts on alerts (org_id) where other_host_ids is not null`,
    `create index alerts_by_resource on alerts (org_id, resource_id) where resource_id is not null`,

    `create table alert_bodies (
       org_id ${id} not null,
       id ${id} not null,
       memo text,
       body text not null,
       primary key (org_id, id)
     )`,

    `create table alert_removals (
       org_id ${id} not null,
       change_number bigint not null,
       alert_id ${id} not null,
       at bigint not null,
       primary key (org_id, change_number)
     )`,

    `create table ledger (
       org_id ${id} not null,
       id ${id} not null,
       connection_id ${id},
       fingerprint text,
       is_open integer not null,
       is_urgent integer not null,
       primary key (org_id, id)
     ) ${keyOnly}`,
    `create index ledger_watched on ledger (org_id, connection_id, is_open, is_urgent, fingerprint)
     where is_open = 1 or fingerprint is null`,

    `create table timeline (
       org_id ${id} not null,
       alert_id ${id} not null,
       id_hash ${id} not null,
       position ${id} not null,
       entry text not null,
       primary key (org_id, alert_id, id_hash)
     )`,

    `create table hosts (
       org_id ${id} not null,
       id ${id} not null,
       connection_id ${id},
       tracking text,
       body text not null,
       primary key (org_id, id)
     )`,

    // Where the Socket.IO adapter puts broadcasts that are too large for NOTIFY.
    ...(engine === 'postgres'
      ? [
          `create unlogged table socket_io_attachments (
             id bigserial primary key,
             created_at timestamptz default now(),
             payload bytea
           )`,
        ]
      : []),
  ]);
}
