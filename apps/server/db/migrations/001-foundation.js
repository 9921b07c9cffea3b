import { idType, runAll } from './statements.js';

const APPEND_ONLY = {
  sqlite: [
    `create trigger audit_no_delete before delete on audit
     begin select raise(abort, 'The audit trail is append-only'); end`,
    `create trigger audit_no_rewrite before update on audit when old.result <> 'pending'
     begin select raise(abort, 'The audit trail is append-only'); end`,
  ],
  postgres: [
    `create function refuse_audit_change() returns trigger language plpgsql
     as $$ begin raise exception 'The audit trail is append-only'; end $$`,
    `create trigger audit_no_delete before delete or truncate on audit
     execute function refuse_audit_change()`,
    `create trigger audit_no_rewrite before update on audit for each row
     when (old.result <> 'pending') execute function refuse_audit_change()`,
  ],
};

export function up(db, engine) {
  const id = idType(engine);
  return runAll(db, [
    `create table meta (name text primary key, value text not null)`,

    `create table leases (
       kind text not null,
       key text not null,
       holder text not null,
       primary key (kind, key)
     )`,

    `create table organisations (
       id ${id} primary key,
       name text not null,
       created_at bigint not null
     )`,

    `create table members (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       email text not null unique check (email = lower(email)),
       display_name text not null,
       role text not null,
       created_at bigint not null
     )`,
    `create index members_by_org on members (org_id)`,

    `create table sessions (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       member_id ${id} not null references members (id) on delete cascade,
       token_hash ${id} not null unique,
       client text not null,
       method text,
       address text,
       created_at bigint not null,
       last_used_at bigint not null,
       expires_at bigint not null
     )`,
    `create index sessions_by_member on sessions (member_id)`,

    `create table api_keys (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       member_id ${id} not null references members (id) on delete cascade,
       label text not null,
       role text not null,
       token_hash ${id} not null unique,
       created_at bigint not null,
       last_used_at bigint
     )`,

    `create table audit (
       org_id ${id} not null,
       id ${id} not null,
       at bigint not null,
       actor text not null,
       actor_id ${id},
       action ${id} not null,
       target_id ${id},
       target_name text,
       result ${id} not null,
       error text,
       detail text,
       primary key (org_id, id)
     )`,
    `create index audit_by_time on audit (org_id, at, id)`,
    `create index audit_by_action on audit (org_id, action, at, id)`,
    `create index audit_by_actor on audit (org_id, actor, at, id)`,
    `create index audit_by_target on audit (org_id, target_id, at, id)`,
    `create index audit_not_ok on audit (org_id, result, at, id) where result <> 'ok'`,
    ...APPEND_ONLY[engine],
  ]);
}
