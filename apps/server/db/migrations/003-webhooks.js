import { idType, runAll } from './statements.js';

export function up(db, engine) {
  const id = idType(engine);
  const keyOnly = engine === 'sqlite' ? 'without rowid' : '';
  return runAll(db, [
    // `target` is sealed: the URL, extra headers and signing secrets. `options` is the rest of what
    // an admin set, and `health` what its attempts have shown since `resumed_at`; both are JSON.
    `create table webhook_endpoints (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       state text not null,
       disabled_reason text,
       target text,
       options text not null,
       health text not null,
       revision integer not null,
       created_at bigint not null,
       resumed_at bigint not null
     )`,
    `create index webhook_endpoints_by_org on webhook_endpoints (org_id)`,

    `create table webhook_bodies (
       event_id ${id} not null,
       variant ${id} not null,
       org_id ${id} not null,
       body text not null,
       primary key (event_id, variant)
     )`,

    // The outbox and the log in one. A pending row with no `due_at` waits for an earlier event of
    // its subject (an alert, host or connection). A replay resets `queued_at`, `step` and `refusals`.
    `create table webhook_deliveries (
       event_id ${id} not null,
       endpoint_id ${id} not null,
       org_id ${id} not null,
       event_type ${id} not null,
       variant ${id} not null,
       subject_id ${id},
       sequence integer,
       urgent integer not null,
       state ${id} not null,
       attempts integer not null default 0,
       step integer not null default 0,
       refusals integer not null default 0,
       last_error text,
       created_at bigint not null,
       queued_at bigint not null,
       due_at bigint,
       finished_at bigint,
       primary key (event_id, endpoint_id)
     ) ${keyOnly}`,
    `create index webhook_queue on webhook_deliveries (endpoint_id, urgent, due_at, event_id)
     where finished_at is null`,
    `create index webhook_log on webhook_deliveries (endpoint_id, state, created_at, event_id)`,
    `create index webhook_log_by_type
     on webhook_deliveries (endpoint_id, state, event_type, created_at, event_id)
     where event_type <> 'alert.created'`,
    `create index webhook_deliveries_by_subject on webhook_deliveries (subject_id, endpoint_id)`,

    `create table webhook_attempts (
       event_id ${id} not null,
       endpoint_id ${id} not null,
       number integer not null,
       org_id ${id} not null,
       at bigint not null,
       duration_ms integer not null,
       status integer,
       error text,
       response text,
       primary key (event_id, endpoint_id, number)
     ) ${keyOnly}`,

    // Outlives the deliveries, so that a subject's numbers never start again.
    `create table webhook_sequences (
       org_id ${id} not null,
       subject_id ${id} not null,
       sequence integer not null,
       primary key (org_id, subject_id)
     ) ${keyOnly}`,

    `create table webhook_hours (
       endpoint_id ${id} not null,
       hour bigint not null,
       org_id ${id} not null,
       succeeded integer not null,
       failed integer not null,
       primary key (endpoint_id, hour)
     )`,
  ]);
}
