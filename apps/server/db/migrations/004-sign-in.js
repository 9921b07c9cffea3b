import { idType, runAll } from './statements.js';

export function up(db, engine) {
  const id = idType(engine);
  return runAll(db, [
    // `lookup` is a hash of what names the method at sign-in. `counter` is the last one-time
    // code's time step, or a passkey's signature count.
    `create table sign_in_methods (
       id ${id} primary key,
       org_id ${id} not null references organisations (id),
       member_id ${id} not null references members (id) on delete cascade,
       kind text not null,
       name text not null,
       lookup ${id} not null unique,
       secret text not null,
       counter bigint not null,
       created_at bigint not null,
       last_used_at bigint
     )`,
    `create index sign_in_methods_by_member on sign_in_methods (member_id)`,

    // A set-up link has no organisation yet. A recovery link names its member.
    `create table invitations (
       id ${id} primary key,
       org_id ${id} references organisations (id),
       kind text not null,
       token_hash ${id} not null unique,
       email text,
       role text not null,
       new_org_name text,
       member_id ${id} references members (id) on delete cascade,
       created_by ${id} references members (id) on delete cascade,
       created_at bigint not null,
       expires_at bigint not null
     )`,

    `create table sso_providers (
       org_id ${id} primary key references organisations (id),
       issuer text not null,
       client_id text not null,
       client_secret text not null,
       domains text not null
     )`,

    // These two serve callers who are not yet known, so their rows have no organisation.
    `create table sign_in_tickets (
       id ${id} primary key,
       kind text not null,
       content text not null,
       expires_at bigint not null
     )`,
    `create table sign_in_attempts (
       id ${id} primary key,
       count integer not null,
       expires_at bigint not null
     )`,
  ]);
}
