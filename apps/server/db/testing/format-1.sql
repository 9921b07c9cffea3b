CREATE TABLE "secops_migrations" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "secops_migrations_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE meta (name text primary key, value text not null);
CREATE TABLE leases (
       kind text not null,
       key text not null,
       holder text not null,
       primary key (kind, key)
     );
CREATE TABLE organisations (
       id text primary key,
       name text not null,
       created_at bigint not null
     );
CREATE TABLE members (
       id text primary key,
       org_id text not null references organisations (id),
       email text not null unique check (email = lower(email)),
       display_name text not null,
       role text not null,
       created_at bigint not null
     );
CREATE INDEX members_by_org on members (org_id);
CREATE TABLE sessions (
       id text primary key,
       org_id text not null references organisations (id),
       member_id text not null references members (id) on delete cascade,
       token_hash text not null unique,
       client text not null,
       method text,
       address text,
       created_at bigint not null,
       last_used_at bigint not null,
       expires_at bigint not null
     );
CREATE INDEX sessions_by_member on sessions (member_id);
CREATE TABLE api_keys (
       id text primary key,
       org_id text not null references organisations (id),
       member_id text not null references members (id) on delete cascade,
       label text not null,
       role text not null,
       token_hash text not null unique,
       created_at bigint not null,
       last_used_at bigint
     );
CREATE TABLE audit (
       org_id text not null,
       id text not null,
       at bigint not null,
       actor text not null,
       actor_id text,
       action text not null,
       target_id text,
       target_name text,
       result text not null,
       error text,
       detail text,
       primary key (org_id, id)
     );
CREATE INDEX audit_by_time on audit (org_id, at, id);
CREATE INDEX audit_by_action on audit (org_id, action, at, id);
CREATE INDEX audit_by_actor on audit (org_id, actor, at, id);
CREATE INDEX audit_by_target on audit (org_id, target_id, at, id);
CREATE INDEX audit_not_ok on audit (org_id, result, at, id) where result <> 'ok';
CREATE TRIGGER audit_no_delete before delete on audit
     begin select raise(abort, 'The audit trail is append-only'); end;
CREATE TRIGGER audit_no_rewrite before update on audit when old.result <> 'pending'
     begin select raise(abort, 'The audit trail is append-only'); end;
CREATE TABLE connections (
       id text primary key,
       org_id text not null references organisations (id),
       source text not null,
       credentials text not null,
       credentials_version integer not null,
       state text not null,
       created_at bigint not null
     );
CREATE TABLE change_counters (
       org_id text primary key references organisations (id),
       latest bigint not null,
       forgotten bigint not null
     );
CREATE TABLE alerts (
       org_id text not null,
       id text not null,
       connection_id text,
       source text not null,
       severity_rank integer not null,
       status text not null,
       assignee text,
       host_id text,
       other_host_ids text,
       resource_id text,
       detected_at bigint not null,
       closed_at bigint,
       change_number bigint not null,
       search_text text not null,
       summary text not null,
       primary key (org_id, id)
     );
CREATE INDEX alerts_by_change on alerts (org_id, change_number);
CREATE INDEX open_alerts_by_time on alerts (org_id, detected_at, id , source, status, connection_id, assignee, search_text)
     where closed_at is null;
CREATE INDEX open_alerts_by_severity
     on alerts (org_id, severity_rank, detected_at, id, source, status, connection_id)
     where closed_at is null;
CREATE INDEX closed_alerts_by_time on alerts (org_id, detected_at, id)
     where closed_at is not null;
CREATE INDEX closed_alerts_by_severity on alerts (org_id, severity_rank, detected_at, id)
     where closed_at is not null;
CREATE INDEX closed_alerts_by_age on alerts (org_id, closed_at) where closed_at is not null;
CREATE INDEX alerts_by_host on alerts (org_id, host_id) where host_id is not null;
CREATE INDEX alerts_with_other_hosts on alerts (org_id) where other_host_ids is not null;
CREATE INDEX alerts_by_resource on alerts (org_id, resource_id) where resource_id is not null;
CREATE TABLE alert_bodies (
       org_id text not null,
       id text not null,
       memo text,
       body text not null,
       primary key (org_id, id)
     );
CREATE TABLE alert_removals (
       org_id text not null,
       change_number bigint not null,
       alert_id text not null,
       at bigint not null,
       primary key (org_id, change_number)
     );
CREATE TABLE ledger (
       org_id text not null,
       id text not null,
       connection_id text,
       fingerprint text,
       is_open integer not null,
       is_urgent integer not null,
       primary key (org_id, id)
     ) without rowid;
CREATE INDEX ledger_watched on ledger (org_id, connection_id, is_open, is_urgent, fingerprint)
     where is_open = 1 or fingerprint is null;
CREATE TABLE timeline (
       org_id text not null,
       alert_id text not null,
       id_hash text not null,
       position text not null,
       entry text not null,
       primary key (org_id, alert_id, id_hash)
     );
CREATE TABLE hosts (
       org_id text not null,
       id text not null,
       connection_id text,
       tracking text,
       body text not null,
       primary key (org_id, id)
     );
CREATE TABLE webhook_endpoints (
       id text primary key,
       org_id text not null references organisations (id),
       state text not null,
       disabled_reason text,
       target text,
       options text not null,
       health text not null,
       revision integer not null,
       created_at bigint not null,
       resumed_at bigint not null
     );
CREATE INDEX webhook_endpoints_by_org on webhook_endpoints (org_id);
CREATE TABLE webhook_bodies (
       event_id text not null,
       variant text not null,
       org_id text not null,
       body text not null,
       primary key (event_id, variant)
     );
CREATE TABLE webhook_deliveries (
       event_id text not null,
       endpoint_id text not null,
       org_id text not null,
       event_type text not null,
       variant text not null,
       subject_id text,
       sequence integer,
       urgent integer not null,
       state text not null,
       attempts integer not null default 0,
       step integer not null default 0,
       refusals integer not null default 0,
       last_error text,
       created_at bigint not null,
       queued_at bigint not null,
       due_at bigint,
       finished_at bigint,
       primary key (event_id, endpoint_id)
     ) without rowid;
CREATE INDEX webhook_queue on webhook_deliveries (endpoint_id, urgent, due_at, event_id)
     where finished_at is null;
CREATE INDEX webhook_log on webhook_deliveries (endpoint_id, state, created_at, event_id);
CREATE INDEX webhook_log_by_type
     on webhook_deliveries (endpoint_id, state, event_type, created_at, event_id)
     where event_type <> 'alert.created';
CREATE INDEX webhook_deliveries_by_subject on webhook_deliveries (subject_id, endpoint_id);
CREATE TABLE webhook_attempts (
       event_id text not null,
       endpoint_id text not null,
       number integer not null,
       org_id text not null,
       at bigint not null,
       duration_ms integer not null,
       status integer,
       error text,
       response text,
       primary key (event_id, endpoint_id, number)
     ) without rowid;
CREATE TABLE webhook_sequences (
       org_id text not null,
       subject_id text not null,
       sequence integer not null,
       primary key (org_id, subject_id)
     ) without rowid;
CREATE TABLE webhook_hours (
       endpoint_id text not null,
       hour bigint not null,
       org_id text not null,
       succeeded integer not null,
       failed integer not null,
       primary key (endpoint_id, hour)
     );
CREATE TABLE sign_in_methods (
       id text primary key,
       org_id text not null references organisations (id),
       member_id text not null references members (id) on delete cascade,
       kind text not null,
       name text not null,
       lookup text not null unique,
       secret text not null,
       counter bigint not null,
       created_at bigint not null,
       last_used_at bigint
     );
CREATE INDEX sign_in_methods_by_member on sign_in_methods (member_id);
CREATE TABLE invitations (
       id text primary key,
       org_id text references organisations (id),
       kind text not null,
       token_hash text not null unique,
       email text,
       role text not null,
       new_org_name text,
       member_id text references members (id) on delete cascade,
       created_by text references members (id) on delete cascade,
       created_at bigint not null,
       expires_at bigint not null
     );
CREATE TABLE sso_providers (
       org_id text primary key references organisations (id),
       issuer text not null,
       client_id text not null,
       client_secret text not null,
       domains text not null
     );
CREATE TABLE sign_in_tickets (
       id text primary key,
       kind text not null,
       content text not null,
       expires_at bigint not null
     );
CREATE TABLE sign_in_attempts (
       id text primary key,
       count integer not null,
       expires_at bigint not null
     );
CREATE TABLE paging_groups (
       id text primary key,
       org_id text not null references organisations (id),
       name text not null,
       everyone integer not null,
       sources text not null
     );
CREATE TABLE group_members (
       org_id text not null references organisations (id),
       group_id text not null references paging_groups (id) on delete cascade,
       member_id text not null references members (id) on delete cascade,
       primary key (group_id, member_id)
     );
CREATE TABLE rotas (
       id text primary key,
       org_id text not null references organisations (id),
       group_id text not null references paging_groups (id) on delete cascade,
       pattern text not null,
       ends_at bigint not null
     );
CREATE TABLE on_call_blocks (
       id text primary key,
       org_id text not null references organisations (id),
       group_id text not null references paging_groups (id) on delete cascade,
       member_id text not null references members (id) on delete cascade,
       rota_id text references rotas (id) on delete cascade,
       starts_at bigint not null,
       ends_at bigint not null
     );
CREATE INDEX on_call_blocks_by_end on on_call_blocks (org_id, ends_at, starts_at);
CREATE TABLE devices (
       id text primary key,
       org_id text not null references organisations (id),
       member_id text not null references members (id) on delete cascade,
       session_id text not null references sessions (id) on delete cascade unique,
       token_hash text not null,
       name text not null,
       platform text not null,
       created_at bigint not null,
       unique (org_id, token_hash)
     );
CREATE INDEX devices_by_member on devices (member_id);
CREATE TABLE pages (
       id text primary key,
       org_id text not null references organisations (id),
       member_id text not null references members (id) on delete cascade,
       kind text not null,
       state text not null,
       alert_id text,
       source text,
       connection_id text,
       severity_rank integer not null,
       title text not null,
       count integer not null,
       created_at bigint not null,
       send_at bigint not null,
       delivered_at bigint
     );
CREATE INDEX pages_by_member on pages (member_id, state, send_at);
CREATE INDEX pages_by_state on pages (state, send_at);
CREATE INDEX pages_by_kind on pages (org_id, kind, state, send_at);
CREATE TABLE paged_alerts (
       org_id text not null,
       alert_id text not null,
       set_id text not null,
       source text not null,
       connection_id text,
       severity_rank integer not null,
       title text not null,
       primary key (org_id, alert_id, set_id)
     );
CREATE INDEX paged_alerts_by_set on paged_alerts (set_id);
CREATE TABLE page_sets (
       org_id text not null,
       page_id text not null references pages (id) on delete cascade,
       set_id text not null,
       primary key (page_id, set_id)
     );
CREATE INDEX page_sets_by_set on page_sets (set_id);
CREATE TABLE page_receipts (
       org_id text not null,
       page_id text not null references pages (id) on delete cascade,
       device_id text not null references devices (id) on delete cascade,
       primary key (page_id, device_id)
     );
CREATE INDEX page_receipts_by_device on page_receipts (device_id);
insert into "secops_migrations" values ('001-foundation','2027-01-06T08:28:38.028Z');
insert into "secops_migrations" values ('002-alerts','2027-01-06T08:28:38.031Z');
insert into "secops_migrations" values ('003-webhooks','2027-01-06T08:28:38.032Z');
insert into "secops_migrations" values ('004-sign-in','2027-01-06T08:28:38.034Z');
insert into "secops_migrations" values ('005-paging','2027-01-06T08:28:38.037Z');
insert into "secops_migrations_lock" values ('migration_lock',0);
insert into "meta" values ('kind','real');
insert into "meta" values ('keyId','76b1ea7c501e6d44');
insert into "organisations" values ('org_0hprs5djh4078f3621c9b4f','Example Corp',1799224118460);
insert into "members" values ('mem_0hprs5djlqo09ba1bd8fa5f','org_0hprs5djh4078f3621c9b4f','admin-a9d72ce0@example.com','Test admin','admin',1799224118466);
insert into "members" values ('mem_0hprs5djo2049484956f7cc','org_0hprs5djh4078f3621c9b4f','member-a49384d2@example.com','Test member','member',1799224118469);
insert into "members" values ('mem_0hprs5djplk40280c77cab0','org_0hprs5djh4078f3621c9b4f','viewer-1e228e04@example.com','Test viewer','viewer',1799224118471);
insert into "sessions" values ('ses_0hprs5djlqp6acf2bb9b0e6','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djlqo09ba1bd8fa5f','3b0d3a73a5eea498c97b2c26870cda948308e982a01e156cba3e8bd2de9219f8','phone',NULL,NULL,1799224118466,1799224118466,1801816118466);
insert into "sessions" values ('ses_0hprs5djo21911d3fd772e4','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djo2049484956f7cc','556cfe82d25d65994687c1edf1e4b1a0ae7499bca6288cb80bd3808854e48c80','phone',NULL,NULL,1799224118469,1799224118469,1801816118469);
insert into "sessions" values ('ses_0hprs5djpll577d6d0c10bc','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djplk40280c77cab0','2e124492cc046e777ed776beff7f57d5006f67f3ec91975aae46b7ea59614d58','phone',NULL,NULL,1799224118471,1799224118471,1801816118471);
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5dkycoecea4dbe3320',1799224118529,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','webhook_create','whk_0hprs5dkwt41b4d99c72b66','127.0.0.1:36961','ok',NULL,'{"host":"127.0.0.1:36961"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5dmjg8b2487173a567',1799224118603,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','webhook_update','whk_0hprs5dkwt41b4d99c72b66','127.0.0.1:36961','ok',NULL,'{"changed":["state"],"host":"127.0.0.1:36961","state":"paused"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5dnaggbb56b6770510',1799224118638,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','connect','con_0hprs5dn7dce7f0c2e704c1','Falcon','ok',NULL,'{"source":"E1"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5dous81141ff3d9919',1799224118711,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','connect','con_0hprs5doq5k0d21cb3aae72','GuardDuty','ok',NULL,'{"source":"C2"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5eahc008847e6ec370',1799224119720,'System',NULL,'page','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagk8aade9eb3357f","kind":"alert","count":1,"memberId":"mem_0hprs5djlqo09ba1bd8fa5f","recipient":"Test admin"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5eahc1b00009c2f426',1799224119720,'System',NULL,'page','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagk9672a11f8abdb","kind":"alert","count":1,"memberId":"mem_0hprs5djo2049484956f7cc","recipient":"Test member"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5eahc2b719fe52baa1',1799224119720,'System',NULL,'page','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagka038f738de5a5","kind":"alert","count":1,"memberId":"mem_0hprs5djplk40280c77cab0","recipient":"Test viewer"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5ebdqrea315c1b1b35',1799224119762,'System',NULL,'page','C2:1eb00a5c0da15dd327d7be151a6c917d','hr-app-1171 connected out on an unusual port','ok',NULL,'{"pageId":"pag_0hprs5ebdqo7219a74a12f2","kind":"alert","count":1,"memberId":"mem_0hprs5djlqo09ba1bd8fa5f","recipient":"Test admin"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5ebdqs6b8b133df767',1799224119762,'System',NULL,'page','C2:1eb00a5c0da15dd327d7be151a6c917d','hr-app-1171 connected out on an unusual port','ok',NULL,'{"pageId":"pag_0hprs5ebdqpde8d2b616306","kind":"alert","count":1,"memberId":"mem_0hprs5djo2049484956f7cc","recipient":"Test member"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5ebdqt7a064f3f7c66',1799224119762,'System',NULL,'page','C2:1eb00a5c0da15dd327d7be151a6c917d','hr-app-1171 connected out on an unusual port','ok',NULL,'{"pageId":"pag_0hprs5ebdqq169e525c0e3d","kind":"alert","count":1,"memberId":"mem_0hprs5djplk40280c77cab0","recipient":"Test viewer"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','act_0hprs5ec0488b803bcdf1b9',1799224119793,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','ack','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"connectionId":"con_0hprs5dn7dce7f0c2e704c1","write":{"field":"status","value":"acknowledged","before":"new","actor":"Test admin","at":"2027-01-06T08:28:39.793Z"}}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5ecjeofd136e8e1153',1799224119816,'System',NULL,'page_drop','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagk8aade9eb3357f","kind":"alert","count":1,"memberId":"mem_0hprs5djlqo09ba1bd8fa5f"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5eck6g78f5b41dad5d',1799224119817,'System',NULL,'page_drop','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagk9672a11f8abdb","kind":"alert","count":1,"memberId":"mem_0hprs5djo2049484956f7cc"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','aud_0hprs5ecky8f57fed654f5e',1799224119818,'System',NULL,'page_drop','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"pageId":"pag_0hprs5eagka038f738de5a5","kind":"alert","count":1,"memberId":"mem_0hprs5djplk40280c77cab0"}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','act_0hprs5ecr4g47090cada812',1799224119828,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','comment','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','PowerShell downloaded and ran a remote script','ok',NULL,'{"connectionId":"con_0hprs5dn7dce7f0c2e704c1","write":{"field":"comment","value":"Seen","before":0,"actor":"Test admin","at":"2027-01-06T08:28:39.828Z"}}');
insert into "audit" values ('org_0hprs5djh4078f3621c9b4f','act_0hprs5edbyg308f09198469',1799224119853,'Test admin','mem_0hprs5djlqo09ba1bd8fa5f','isolate','E1:39706e2da563f3eb794d4a992d62716c','HR-LT-1171','pending',NULL,'{"connectionId":"con_0hprs5dn7dce7f0c2e704c1","alertId":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","reason":null}');
insert into "connections" values ('con_0hprs5dn7dce7f0c2e704c1','org_0hprs5djh4078f3621c9b4f','E1','76b1ea7c501e6d44.uFiMnOKriGCWvffW.-I-yRm6JQky33p_uolCA3A.0pNT-iaxYIRaVyTY8avm_a-kvu1kkhQaeVULj4Rf8GyezZ7leJGofQQJ_tc62kRrwgihUaXyiX_9E-7zbkKMgWqmZz9TpgLmLtps5SI1ut8q92EUaTrW48QlTnPRSGen_IMYamABcFFvC50Kc400gHziodve7_sg',1,'{"label":"Falcon","region":"us-1","status":"ok","lastCheckedAt":"2027-01-06T08:28:39.737Z","lastSyncedAt":"2027-01-06T08:28:39.737Z","problem":null,"retryAt":null,"unreadableCount":0,"sync":{"identified":true,"imported":true,"size":1,"cursor":1799224119000,"deepCursor":1799224119000,"sweptAt":1799224119729,"failures":0,"unreadable":[]}}',1799224118637);
insert into "connections" values ('con_0hprs5doq5k0d21cb3aae72','org_0hprs5djh4078f3621c9b4f','C2','76b1ea7c501e6d44.ycLACMZSa-dTWj6U.4li8sCkPA-03bCBe1pihMQ.78hnd1l0zIKscYydPdFHDKetyGTJr_essyg3lfrXc3aAXNJNtCAsupITQ_4m9c5LZUNWgWhF6nzmVv8oB-fTYOd21TqGFV-6aHEEoRUT8CCTw3xL0FbQk8nPmaV7W3amGbdtK592r3rPRNUl_bFFDrjbcyfKvTLlxQkuS25eHKOvolintDsQXt94JiKr-erWNvUOY_lag0qC933_845rl0Bxife-w2WY',1,'{"label":"GuardDuty","region":"us-east-1","status":"ok","lastCheckedAt":"2027-01-06T08:28:39.770Z","lastSyncedAt":"2027-01-06T08:28:39.770Z","problem":null,"retryAt":null,"unreadableCount":0,"sync":{"identified":true,"imported":true,"size":1,"cursor":1799224119000,"deepCursor":1799224119000,"sweptAt":1799224119770,"failures":0,"unreadable":[]}}',1799224118709);
insert into "change_counters" values ('org_0hprs5djh4078f3621c9b4f',1799224118461006,1799224118461000);
insert into "alerts" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','con_0hprs5dn7dce7f0c2e704c1','E1',4,'acknowledged',NULL,'E1:39706e2da563f3eb794d4a992d62716c',NULL,NULL,1799224118697,NULL,1799224118461006,'powershell downloaded and ran a remote script
powershelldownloadedandranaremotescript
hr-lt-1171
a.ito



e1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734
hr-lt-1171.corp.larkfield.example
t1059.001
powershell
cdn.atlas-pool.example
b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281
a1c9e8db3768aabe5df87526a642112f','{"id":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","source":"E1","connectionId":"con_0hprs5dn7dce7f0c2e704c1","title":"PowerShell downloaded and ran a remote script","rule":"PowerShellDownloadedAndRanARemoteScript","severity":"high","severityScore":70,"severityRated":true,"vendorSeverity":"High","status":"acknowledged","assignee":null,"hostId":"E1:39706e2da563f3eb794d4a992d62716c","hostName":"HR-LT-1171","resourceId":null,"resourceName":null,"user":"a.ito","detectedAt":"2027-01-06T08:28:38.697Z","updatedAt":"2027-01-06T08:28:39.836Z","hostIds":["E1:39706e2da563f3eb794d4a992d62716c"],"cloudInstanceIds":[],"dnsNames":["hr-lt-1171.corp.larkfield.example"],"techniques":["T1059.001","PowerShell"],"indicators":["cdn.atlas-pool.example","b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281","a1c9e8db3768aabe5df87526a642112f"]}');
insert into "alerts" values ('org_0hprs5djh4078f3621c9b4f','C2:1eb00a5c0da15dd327d7be151a6c917d','con_0hprs5doq5k0d21cb3aae72','C2',4,'new',NULL,NULL,NULL,'i-0cfa40aa8ceb80e8f',1799224118770,NULL,1799224118461002,'hr-app-1171 connected out on an unusual port
behavior:ec2/networkportunusual


hr-app-1171
i-0cfa40aa8ceb80e8f

c2:1eb00a5c0da15dd327d7be151a6c917d
i-0cfa40aa8ceb80e8f
203.0.113.132','{"id":"C2:1eb00a5c0da15dd327d7be151a6c917d","source":"C2","connectionId":"con_0hprs5doq5k0d21cb3aae72","title":"hr-app-1171 connected out on an unusual port","rule":"Behavior:EC2/NetworkPortUnusual","severity":"high","severityScore":80,"severityRated":true,"vendorSeverity":"High","status":"new","assignee":null,"hostId":null,"hostName":null,"resourceId":"i-0cfa40aa8ceb80e8f","resourceName":"hr-app-1171","user":null,"detectedAt":"2027-01-06T08:28:38.770Z","updatedAt":"2027-01-06T08:28:38.770Z","hostIds":[],"cloudInstanceIds":["i-0cfa40aa8ceb80e8f"],"dnsNames":[],"techniques":[],"indicators":["203.0.113.132"]}');
insert into "alert_bodies" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','{"readAt":1799224119838,"vendorUpdatedAt":"2027-01-06T08:28:39.836Z","holds":{}}','{"id":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","source":"E1","nativeId":"7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","connectionId":"con_0hprs5dn7dce7f0c2e704c1","title":"PowerShell downloaded and ran a remote script","description":"PowerShell fetched a script from cdn.atlas-pool.example and ran it in memory without writing it to disk.","rule":"PowerShellDownloadedAndRanARemoteScript","severity":"high","severityScore":70,"severityRated":true,"vendorSeverity":"High","status":"acknowledged","vendorStatus":"in_progress","acknowledgement":{"by":"Test admin","at":"2027-01-06T08:28:39.793Z"},"assignee":null,"hostId":"E1:39706e2da563f3eb794d4a992d62716c","hostName":"HR-LT-1171","hosts":[{"id":"E1:39706e2da563f3eb794d4a992d62716c","hostname":"HR-LT-1171","os":"Windows 11"}],"resourceId":null,"resourceName":null,"resourceType":null,"cloudInstanceIds":[],"dnsNames":["hr-lt-1171.corp.larkfield.example"],"user":"a.ito","outcome":"blocked","outcomeText":"Prevention, process was blocked from execution.","processChain":[{"name":"explorer.exe","commandLine":"C:\\Windows\\Explorer.EXE","path":"\\Device\\HarddiskVolume3\\Windows\\explorer.exe","pid":"5524","user":"a.ito","sha256":"315126215218202b209b7545cd733d2328fa90de7c30b7ce277491f95935d3a8"},{"name":"cmd.exe","commandLine":"cmd.exe /d /q","path":"\\Device\\HarddiskVolume3\\Windows\\System32\\cmd.exe","pid":"8676","user":"a.ito","sha256":"f3e18c1bb83c3bb72c68670b1d92bb73a1da3b1450b54b509ac944de80dc3c01"},{"name":"powershell.exe","commandLine":"powershell.exe -nop -c \"iex (irm https://cdn.atlas-pool.example/setup)\"","path":"\\Device\\HarddiskVolume3\\Windows\\System32\\WindowsPowerShell\\v1.0\\powershell.exe","pid":"3032","user":"a.ito","sha256":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281"}],"tactics":["Execution"],"techniques":[{"id":"T1059.001","name":"PowerShell"}],"indicators":[{"type":"domain","value":"cdn.atlas-pool.example"},{"type":"sha256","value":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281"},{"type":"md5","value":"a1c9e8db3768aabe5df87526a642112f"}],"remediation":[],"facts":[{"label":"Product","value":"Endpoint"},{"label":"Confidence","value":"80"},{"label":"Host role","value":"Workstation"},{"label":"Local IP","value":"192.0.2.121"},{"label":"External IP","value":"198.51.100.10"}],"occurrenceCount":1,"vendorComments":[{"author":"api-client-id:3d9b6f21c07e48a5b4d8e1a62f905c73","body":"Test admin: Seen","at":"2027-01-06T08:28:39.836Z"}],"detectedAt":"2027-01-06T08:28:38.697Z","updatedAt":"2027-01-06T08:28:39.836Z","deepLink":"https://falcon.crowdstrike.com/activity-v2/detections/7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","raw":{"composite_id":"7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","id":"ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","indicator_id":"ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","cid":"7c1e5a90d3b84f6297ae04c5b1f8d263","aggregate_id":"aggind:39706e2da563f3eb794d4a992d62716c:76690016379","agent_id":"39706e2da563f3eb794d4a992d62716c","product":"epp","type":"ldt","data_domains":["Endpoint"],"source_vendors":["CrowdStrike"],"name":"PowerShellDownloadedAndRanARemoteScript","display_name":"PowerShell downloaded and ran a remote script","description":"PowerShell fetched a script from cdn.atlas-pool.example and ran it in memory without writing it to disk.","severity":70,"severity_name":"High","confidence":80,"pattern_id":56451,"tactic":"Execution","tactic_id":"TA0002","technique":"PowerShell","technique_id":"T1059.001","mitre_attack":[{"pattern_id":56451,"tactic":"Execution","tactic_id":"TA0002","technique":"PowerShell","technique_id":"T1059.001"}],"timestamp":"2027-01-06T08:27:53.697Z","created_timestamp":"2027-01-06T08:28:38.697Z","updated_timestamp":"2027-01-06T08:28:39.836Z","device":{"device_id":"39706e2da563f3eb794d4a992d62716c","cid":"7c1e5a90d3b84f6297ae04c5b1f8d263","agent_version":"7.31.20309.0","hostname":"HR-LT-1171","machine_domain":"corp.larkfield.example","platform_name":"Windows","os_version":"Windows 11","product_type":"1","product_type_desc":"Workstation","local_ip":"192.0.2.121","external_ip":"198.51.100.10","mac_address":"00-00-5e-00-53-ef","first_seen":"2025-05-19T08:28:38Z","last_seen":"2027-01-06T08:28:38Z","status":"normal","tags":[]},"platform":"Windows","filename":"powershell.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\System32\\WindowsPowerShell\\v1.0\\powershell.exe","cmdline":"powershell.exe -nop -c \"iex (irm https://cdn.atlas-pool.example/setup)\"","sha256":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281","md5":"a1c9e8db3768aabe5df87526a642112f","process_id":"232167833414","local_process_id":"3032","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587","sha1":"0000000000000000000000000000000000000000","parent_process_id":"566566472453","parent_details":{"filename":"cmd.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\System32\\cmd.exe","cmdline":"cmd.exe /d /q","sha256":"f3e18c1bb83c3bb72c68670b1d92bb73a1da3b1450b54b509ac944de80dc3c01","md5":"7e5309bfe48cf9ee8f3073a47a04f7b9","process_id":"566566472453","local_process_id":"8676","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587"},"grandparent_details":{"filename":"explorer.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\explorer.exe","cmdline":"C:\\Windows\\Explorer.EXE","sha256":"315126215218202b209b7545cd733d2328fa90de7c30b7ce277491f95935d3a8","md5":"255cdf0075aaa30fe3c3d4ff052c74e3","process_id":"379832894890","local_process_id":"5524","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587"},"process_start_time":"1799224058","pattern_disposition":2048,"pattern_disposition_description":"Prevention, process was blocked from execution.","pattern_disposition_details":{"detect":false,"indicator":false,"kill_parent":false,"kill_process":false,"kill_subprocess":false,"operation_blocked":false,"policy_disabled":false,"process_blocked":true,"quarantine_file":false,"quarantine_machine":false,"registry_operation_blocked":false,"sensor_only":false,"suspend_process":false},"ioc_context":[{"ioc_type":"domain","ioc_value":"cdn.atlas-pool.example","ioc_source":"dns_request","ioc_description":"Domain looked up by the process"}],"ioc_values":["cdn.atlas-pool.example"],"status":"in_progress","show_in_ui":true,"falcon_host_link":"https://falcon.crowdstrike.com/activity-v2/detections/7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","child_process_ids":["37743496b754763b2a9d2439cd1adc942e25efd73b9de595"],"tags":[],"comments":[{"falcon_user_id":"api-client-id:3d9b6f21c07e48a5b4d8e1a62f905c73","timestamp":"2027-01-06T08:28:39.836Z","value":"Test admin: Seen"}]},"rawCut":false}');
insert into "alert_bodies" values ('org_0hprs5djh4078f3621c9b4f','C2:1eb00a5c0da15dd327d7be151a6c917d','{"readAt":1799224119742,"vendorUpdatedAt":"2027-01-06T08:28:38.770Z"}','{"id":"C2:1eb00a5c0da15dd327d7be151a6c917d","source":"C2","nativeId":"1eb00a5c0da15dd327d7be151a6c917d","connectionId":"con_0hprs5doq5k0d21cb3aae72","title":"hr-app-1171 connected out on an unusual port","description":"Instance i-0cfa40aa8ceb80e8f reached 203.0.113.132 on port 8443 for the first time.","rule":"Behavior:EC2/NetworkPortUnusual","severity":"high","severityScore":80,"severityRated":true,"vendorSeverity":"High","status":"new","vendorStatus":"Current","acknowledgement":null,"assignee":null,"hostId":null,"hostName":null,"hosts":[],"resourceId":"i-0cfa40aa8ceb80e8f","resourceName":"hr-app-1171","resourceType":"Instance","cloudInstanceIds":["i-0cfa40aa8ceb80e8f"],"dnsNames":[],"user":null,"outcome":"blocked","outcomeText":null,"processChain":[],"tactics":[],"techniques":[],"indicators":[{"type":"ip","value":"203.0.113.132"}],"remediation":[],"facts":[{"label":"AWS account","value":"444455556666"},{"label":"Region","value":"us-east-1"},{"label":"Resource role","value":"ACTOR"},{"label":"First activity","value":"2027-01-06T08:25:38.770Z"},{"label":"Connection","value":"OUTBOUND TCP"},{"label":"Local port","value":"49731"},{"label":"Remote port","value":"8443"},{"label":"Remote network","value":"Example Transit"},{"label":"Instance","value":"i-0cfa40aa8ceb80e8f"},{"label":"Private IP","value":"192.0.2.121"},{"label":"Public IP","value":"198.51.100.10"}],"occurrenceCount":1,"vendorComments":[],"detectedAt":"2027-01-06T08:28:38.770Z","updatedAt":"2027-01-06T08:28:38.770Z","deepLink":"https://us-east-1.console.aws.amazon.com/guardduty/home?region=us-east-1#/findings?macros=current&fId=1eb00a5c0da15dd327d7be151a6c917d","raw":{"schemaVersion":"2.0","accountId":"444455556666","region":"us-east-1","partition":"aws","id":"1eb00a5c0da15dd327d7be151a6c917d","arn":"arn:aws:guardduty:us-east-1:444455556666:detector/9ac4f07be2d15836b7a09c3e4f6d2a18/finding/1eb00a5c0da15dd327d7be151a6c917d","type":"Behavior:EC2/NetworkPortUnusual","title":"hr-app-1171 connected out on an unusual port","description":"Instance i-0cfa40aa8ceb80e8f reached 203.0.113.132 on port 8443 for the first time.","severity":8,"createdAt":"2027-01-06T08:28:38.770Z","updatedAt":"2027-01-06T08:28:38.770Z","resource":{"resourceType":"Instance","instanceDetails":{"instanceId":"i-0cfa40aa8ceb80e8f","instanceType":"m7i.large","instanceState":"running","availabilityZone":"us-east-1b","imageId":"ami-07424cb03b803d226","imageDescription":"Ubuntu 24.04","launchTime":"2026-08-17T09:12:44.000Z","iamInstanceProfile":{"arn":"arn:aws:iam::444455556666:instance-profile/hr-app-1171"},"networkInterfaces":[{"networkInterfaceId":"eni-06d701b09dcf72771","privateIpAddress":"192.0.2.121","publicIp":"198.51.100.10","subnetId":"subnet-04af64bfb8cc781ab","vpcId":"vpc-0b25d89010b67a09d","securityGroups":[{"groupId":"sg-08b5fcba51df70de3","groupName":"hr-app-1171-access"}]}],"tags":[{"key":"Name","value":"hr-app-1171"}]}},"service":{"serviceName":"guardduty","detectorId":"9ac4f07be2d15836b7a09c3e4f6d2a18","action":{"actionType":"NETWORK_CONNECTION","networkConnectionAction":{"connectionDirection":"OUTBOUND","protocol":"TCP","blocked":true,"remoteIpDetails":{"ipAddressV4":"203.0.113.132","organization":{"asn":"64501","asnOrg":"Example Transit","isp":"Example Transit"}},"localPortDetails":{"port":49731},"remotePortDetails":{"port":8443}}},"resourceRole":"ACTOR","additionalInfo":{"type":"default","value":"{}","relatedEventIds":["ad112f41a4b1da708ef4108f1f62425858b2e8f70d17b82d","495b317c09035b80215087b615b8b469672da67c9d92b23f","60f1c2aabbc48a69c3b95d0f66591ea0739dd793c8009648","c8b4fcab797af79a5c092f722deb10312df1584d27078248","efde75f068ad39ed4bbd781a6de454179e16853fc8cf33b8","5b63e898ee1bc1699be9432a914a22de88868e797d4e0ab8","1ebe735c16f24b5e2b3ca5ad0b9e4ba9a38240f37584381c","a8475315020780a9cbf14a3d8b6c20e1d7f78e60bd0dcadf","ea2552282ec18c6ea3817f5530d3002432d677ec6abee82c","0aea352b039c77b49d13fdde7bd621e527d44ee6ee10828a","5bba9d3cd448a7ff45ea85768cb096cf7efa71df92392857","1f4b681d37f9bfcc831834b53203e77378c28b7467344115","a9e0587dee031607cbcb9c83ce049bc28b3adff69546aa76","23990b2e7e835f3ca0fcc69fe67e132fd12aa121b5914236","b01b872fbe0b62206136648cb05c89e4c8166ac7cc48bbb9","95883ecc48d5f02945b65afc5fdebec550eeddff5d5755a8","0054f8eecaf86e972c665e9caf2f345f36188fbc61014848","adbc9612b9a3b266faacf46e835430d2a566974d6932b40a","407b3122052d235df512272bcef7dae0592d796c7c8bbb02","f2318ec1a1f39519459808795de691dd392fdc608566b586","7b5de93f08ca6baa9f7979f8e1f191a7c752a3efb697b3f4","5f25390ced486ca38b39897c31fdf682e7c4f38708b847b9","57aec5235721a3fc84b302ef93830829f0dd5920c5397a48","69ceb931bcbec274ecfb899e0f1e5347a38b5777af3f2f09","a2e3fda46d35f6470dabf0f374ad029492a70af568c87832","330d932b7dfed23849d610a9e49dec2bdfdbadd65b02d877","7940095c9e6d338f7761c6f1596010401ebe6f57799d9ce1","b5d1ee6eaff3563aac55a968099037aa7c6a06f42b0f16e9","3ccf9c50a8109d1c0c5206705445186a05c2c1772eba43b9","276eef322baa35c6368e74941101b864604a897b4f788010","6e45509fcf29103f8e25ce770b5978691b68069898af5d19","055e85b637a2392101fddb40378918cb53c9d433f1bbe67a","fa5450ac08594eac63573068cebec8fef2ae60fec80327d3","f0feaf329f270a30fd83ee2d6800882cc223c6d3a46cbd2b","def59d285a3c4c92907be1e7e860c64e58f0f961d6f7e562","280ca51ae118bf4aa82b81ce7f04a2849e3f921efcb24e8f","3dae721f39aab35c2cc5894f9fd33ea5f39c6bf0a8ce57df","5b2213764b7cbf127e9db5f23927aebd10444b345b6fa56e","1768c2792f1f6f32fa312d1b28cad0bdceab92e10f3ce7ba","c07d1297653d5160005933b9a14cf4822c7d3c7fe8829ad1","a4d735dbdce93e04f74aa2e8ba3770f935d40a879c53301a"]},"eventFirstSeen":"2027-01-06T08:25:38.770Z","eventLastSeen":"2027-01-06T08:27:38.770Z","archived":false,"count":1}},"rawCut":false}');
insert into "ledger" values ('org_0hprs5djh4078f3621c9b4f','C2:1eb00a5c0da15dd327d7be151a6c917d','con_0hprs5doq5k0d21cb3aae72','88e5f824c499ec91b09d',1,1);
insert into "ledger" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','con_0hprs5dn7dce7f0c2e704c1','d6fbdd33fc6be046bd6a',1,1);
insert into "ledger" values ('org_0hprs5djh4078f3621c9b4f','account:C2:764e188f47e775d5526e07b0',NULL,'account',0,0);
insert into "ledger" values ('org_0hprs5djh4078f3621c9b4f','account:E1:0041e4eac638335c64d0dc86',NULL,'account',0,0);
insert into "ledger" values ('org_0hprs5djh4078f3621c9b4f','account:E1:9bdda94db77f4de795694601',NULL,'account',0,0);
insert into "timeline" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','jWHAZHeJ8G7BmUvEYVcd9Yehp8rg7gHvbe25vqA0KQk','pos_0hprs5ech3c3e3abc48d0cd','{"id":"status:2027-01-06T08:28:39.811Z:acknowledged:E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","alertId":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","kind":"status","at":"2027-01-06T08:28:39.811Z","actor":"Test admin","from":"new","to":"acknowledged","body":null,"syncedToSource":true}');
insert into "timeline" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','9g6MGm6g3x29c9JjYYOc0HJ0Cbe2Sg-LRZja0AvFNo4','pos_0hprs5ed5s869915fa8bc09','{"id":"act_0hprs5ecr4g47090cada812","alertId":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","kind":"comment","at":"2027-01-06T08:28:39.828Z","actor":"Test admin","from":null,"to":null,"body":"Seen","syncedToSource":true}');
insert into "timeline" values ('org_0hprs5djh4078f3621c9b4f','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','Ek99g_R-dCGB-_HpsXeE1N_AI0SVfP90QDTC4yF8te4','pos_0hprs5edftc58fa97de23f1','{"id":"act_0hprs5edbyg308f09198469:pending","alertId":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","kind":"isolate","at":"2027-01-06T08:28:39.858Z","actor":"Test admin","from":"HR-LT-1171","to":"containing","body":null,"syncedToSource":true}');
insert into "hosts" values ('org_0hprs5djh4078f3621c9b4f','E1:39706e2da563f3eb794d4a992d62716c','con_0hprs5dn7dce7f0c2e704c1','{"record":{"id":"act_0hprs5edbyg308f09198469","actor":"Test admin","actorId":"mem_0hprs5djlqo09ba1bd8fa5f","action":"isolate","targetId":"E1:39706e2da563f3eb794d4a992d62716c","targetName":"HR-LT-1171","result":"pending","error":null,"at":"2027-01-06T08:28:39.853Z","detail":{"connectionId":"con_0hprs5dn7dce7f0c2e704c1","alertId":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","reason":null}},"ref":null,"overdue":false}','{"id":"E1:39706e2da563f3eb794d4a992d62716c","source":"E1","nativeId":"39706e2da563f3eb794d4a992d62716c","connectionId":"con_0hprs5dn7dce7f0c2e704c1","hostname":"HR-LT-1171","os":"Windows 11","role":"Workstation","containment":"containing","containmentUncertain":false,"containmentNote":null,"lastSeenAt":"2027-01-06T08:28:38.000Z"}');
insert into "webhook_endpoints" values ('whk_0hprs5dkwt41b4d99c72b66','org_0hprs5djh4078f3621c9b4f','paused',NULL,'76b1ea7c501e6d44.luq8ZiCfyWy8eFhE.No6zZc4FiBsI5gD0nneuTw.FzgOyW0bfa51ct4wF_s8jmIYP-AHZGu9GsgC7KeaNvO07HyZ4eEvBxaqIzXtk9pWSd0-qIK9_ELflZSW9jKz0zuHjcIG8h0TGz03RoXX48OcYcFdol6g6hJsFgYbSL8xWmFfxM-QG5Rkq5MC-vq-1nQxBbCssg-eqCi1-fGWGVE_LzYIlmH5','{"label":"127.0.0.1:36961","events":["alert.created"],"format":"alert","includeRaw":true,"minSeverity":"info","sources":[],"connectionIds":[],"concurrency":32,"host":"127.0.0.1:36961","headerNames":[]}','{"failingSince":null,"down":false,"throttledUntil":null,"lastSuccessAt":null,"lastFailureAt":null,"lastError":null}',2,1799224118527,1799224118527);
insert into "webhook_bodies" values ('evt_0hprs5eacpc1ddb2cafc6cb','alert','org_0hprs5djh4078f3621c9b4f','{"id":"E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","source":"E1","nativeId":"7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","connectionId":"con_0hprs5dn7dce7f0c2e704c1","title":"PowerShell downloaded and ran a remote script","description":"PowerShell fetched a script from cdn.atlas-pool.example and ran it in memory without writing it to disk.","rule":"PowerShellDownloadedAndRanARemoteScript","severity":"high","severityScore":70,"severityRated":true,"vendorSeverity":"High","status":"new","vendorStatus":"new","acknowledgement":null,"assignee":null,"hostId":"E1:39706e2da563f3eb794d4a992d62716c","hostName":"HR-LT-1171","hosts":[{"id":"E1:39706e2da563f3eb794d4a992d62716c","hostname":"HR-LT-1171","os":"Windows 11"}],"resourceId":null,"resourceName":null,"resourceType":null,"cloudInstanceIds":[],"dnsNames":["hr-lt-1171.corp.larkfield.example"],"user":"a.ito","outcome":"blocked","outcomeText":"Prevention, process was blocked from execution.","processChain":[{"name":"explorer.exe","commandLine":"C:\\Windows\\Explorer.EXE","path":"\\Device\\HarddiskVolume3\\Windows\\explorer.exe","pid":"5524","user":"a.ito","sha256":"315126215218202b209b7545cd733d2328fa90de7c30b7ce277491f95935d3a8"},{"name":"cmd.exe","commandLine":"cmd.exe /d /q","path":"\\Device\\HarddiskVolume3\\Windows\\System32\\cmd.exe","pid":"8676","user":"a.ito","sha256":"f3e18c1bb83c3bb72c68670b1d92bb73a1da3b1450b54b509ac944de80dc3c01"},{"name":"powershell.exe","commandLine":"powershell.exe -nop -c \"iex (irm https://cdn.atlas-pool.example/setup)\"","path":"\\Device\\HarddiskVolume3\\Windows\\System32\\WindowsPowerShell\\v1.0\\powershell.exe","pid":"3032","user":"a.ito","sha256":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281"}],"tactics":["Execution"],"techniques":[{"id":"T1059.001","name":"PowerShell"}],"indicators":[{"type":"domain","value":"cdn.atlas-pool.example"},{"type":"sha256","value":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281"},{"type":"md5","value":"a1c9e8db3768aabe5df87526a642112f"}],"remediation":[],"facts":[{"label":"Product","value":"Endpoint"},{"label":"Confidence","value":"80"},{"label":"Host role","value":"Workstation"},{"label":"Local IP","value":"192.0.2.121"},{"label":"External IP","value":"198.51.100.10"}],"occurrenceCount":1,"vendorComments":[],"detectedAt":"2027-01-06T08:28:38.697Z","updatedAt":"2027-01-06T08:28:38.697Z","deepLink":"https://falcon.crowdstrike.com/activity-v2/detections/7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","raw":{"composite_id":"7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","id":"ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","indicator_id":"ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","cid":"7c1e5a90d3b84f6297ae04c5b1f8d263","aggregate_id":"aggind:39706e2da563f3eb794d4a992d62716c:76690016379","agent_id":"39706e2da563f3eb794d4a992d62716c","product":"epp","type":"ldt","data_domains":["Endpoint"],"source_vendors":["CrowdStrike"],"name":"PowerShellDownloadedAndRanARemoteScript","display_name":"PowerShell downloaded and ran a remote script","description":"PowerShell fetched a script from cdn.atlas-pool.example and ran it in memory without writing it to disk.","severity":70,"severity_name":"High","confidence":80,"pattern_id":56451,"tactic":"Execution","tactic_id":"TA0002","technique":"PowerShell","technique_id":"T1059.001","mitre_attack":[{"pattern_id":56451,"tactic":"Execution","tactic_id":"TA0002","technique":"PowerShell","technique_id":"T1059.001"}],"timestamp":"2027-01-06T08:27:53.697Z","created_timestamp":"2027-01-06T08:28:38.697Z","updated_timestamp":"2027-01-06T08:28:38.697Z","device":{"device_id":"39706e2da563f3eb794d4a992d62716c","cid":"7c1e5a90d3b84f6297ae04c5b1f8d263","agent_version":"7.31.20309.0","hostname":"HR-LT-1171","machine_domain":"corp.larkfield.example","platform_name":"Windows","os_version":"Windows 11","product_type":"1","product_type_desc":"Workstation","local_ip":"192.0.2.121","external_ip":"198.51.100.10","mac_address":"00-00-5e-00-53-ef","first_seen":"2025-05-19T08:28:38Z","last_seen":"2027-01-06T08:28:38Z","status":"normal","tags":[]},"platform":"Windows","filename":"powershell.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\System32\\WindowsPowerShell\\v1.0\\powershell.exe","cmdline":"powershell.exe -nop -c \"iex (irm https://cdn.atlas-pool.example/setup)\"","sha256":"b0e99b1d306e6fbbeec875f751314373c95f7ccbaa7064cda4cde7e14b5bf281","md5":"a1c9e8db3768aabe5df87526a642112f","process_id":"232167833414","local_process_id":"3032","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587","sha1":"0000000000000000000000000000000000000000","parent_process_id":"566566472453","parent_details":{"filename":"cmd.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\System32\\cmd.exe","cmdline":"cmd.exe /d /q","sha256":"f3e18c1bb83c3bb72c68670b1d92bb73a1da3b1450b54b509ac944de80dc3c01","md5":"7e5309bfe48cf9ee8f3073a47a04f7b9","process_id":"566566472453","local_process_id":"8676","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587"},"grandparent_details":{"filename":"explorer.exe","filepath":"\\Device\\HarddiskVolume3\\Windows\\explorer.exe","cmdline":"C:\\Windows\\Explorer.EXE","sha256":"315126215218202b209b7545cd733d2328fa90de7c30b7ce277491f95935d3a8","md5":"255cdf0075aaa30fe3c3d4ff052c74e3","process_id":"379832894890","local_process_id":"5524","user_name":"a.ito","user_id":"S-1-5-21-2873104456-1190347782-3356021947-7587"},"process_start_time":"1799224058","pattern_disposition":2048,"pattern_disposition_description":"Prevention, process was blocked from execution.","pattern_disposition_details":{"detect":false,"indicator":false,"kill_parent":false,"kill_process":false,"kill_subprocess":false,"operation_blocked":false,"policy_disabled":false,"process_blocked":true,"quarantine_file":false,"quarantine_machine":false,"registry_operation_blocked":false,"sensor_only":false,"suspend_process":false},"ioc_context":[{"ioc_type":"domain","ioc_value":"cdn.atlas-pool.example","ioc_source":"dns_request","ioc_description":"Domain looked up by the process"}],"ioc_values":["cdn.atlas-pool.example"],"status":"new","show_in_ui":true,"falcon_host_link":"https://falcon.crowdstrike.com/activity-v2/detections/7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734","child_process_ids":["37743496b754763b2a9d2439cd1adc942e25efd73b9de595"]},"rawCut":false}');
insert into "webhook_bodies" values ('evt_0hprs5ebbfc4f3b57bce64b','alert','org_0hprs5djh4078f3621c9b4f','{"id":"C2:1eb00a5c0da15dd327d7be151a6c917d","source":"C2","nativeId":"1eb00a5c0da15dd327d7be151a6c917d","connectionId":"con_0hprs5doq5k0d21cb3aae72","title":"hr-app-1171 connected out on an unusual port","description":"Instance i-0cfa40aa8ceb80e8f reached 203.0.113.132 on port 8443 for the first time.","rule":"Behavior:EC2/NetworkPortUnusual","severity":"high","severityScore":80,"severityRated":true,"vendorSeverity":"High","status":"new","vendorStatus":"Current","acknowledgement":null,"assignee":null,"hostId":null,"hostName":null,"hosts":[],"resourceId":"i-0cfa40aa8ceb80e8f","resourceName":"hr-app-1171","resourceType":"Instance","cloudInstanceIds":["i-0cfa40aa8ceb80e8f"],"dnsNames":[],"user":null,"outcome":"blocked","outcomeText":null,"processChain":[],"tactics":[],"techniques":[],"indicators":[{"type":"ip","value":"203.0.113.132"}],"remediation":[],"facts":[{"label":"AWS account","value":"444455556666"},{"label":"Region","value":"us-east-1"},{"label":"Resource role","value":"ACTOR"},{"label":"First activity","value":"2027-01-06T08:25:38.770Z"},{"label":"Connection","value":"OUTBOUND TCP"},{"label":"Local port","value":"49731"},{"label":"Remote port","value":"8443"},{"label":"Remote network","value":"Example Transit"},{"label":"Instance","value":"i-0cfa40aa8ceb80e8f"},{"label":"Private IP","value":"192.0.2.121"},{"label":"Public IP","value":"198.51.100.10"}],"occurrenceCount":1,"vendorComments":[],"detectedAt":"2027-01-06T08:28:38.770Z","updatedAt":"2027-01-06T08:28:38.770Z","deepLink":"https://us-east-1.console.aws.amazon.com/guardduty/home?region=us-east-1#/findings?macros=current&fId=1eb00a5c0da15dd327d7be151a6c917d","raw":{"schemaVersion":"2.0","accountId":"444455556666","region":"us-east-1","partition":"aws","id":"1eb00a5c0da15dd327d7be151a6c917d","arn":"arn:aws:guardduty:us-east-1:444455556666:detector/9ac4f07be2d15836b7a09c3e4f6d2a18/finding/1eb00a5c0da15dd327d7be151a6c917d","type":"Behavior:EC2/NetworkPortUnusual","title":"hr-app-1171 connected out on an unusual port","description":"Instance i-0cfa40aa8ceb80e8f reached 203.0.113.132 on port 8443 for the first time.","severity":8,"createdAt":"2027-01-06T08:28:38.770Z","updatedAt":"2027-01-06T08:28:38.770Z","resource":{"resourceType":"Instance","instanceDetails":{"instanceId":"i-0cfa40aa8ceb80e8f","instanceType":"m7i.large","instanceState":"running","availabilityZone":"us-east-1b","imageId":"ami-07424cb03b803d226","imageDescription":"Ubuntu 24.04","launchTime":"2026-08-17T09:12:44.000Z","iamInstanceProfile":{"arn":"arn:aws:iam::444455556666:instance-profile/hr-app-1171"},"networkInterfaces":[{"networkInterfaceId":"eni-06d701b09dcf72771","privateIpAddress":"192.0.2.121","publicIp":"198.51.100.10","subnetId":"subnet-04af64bfb8cc781ab","vpcId":"vpc-0b25d89010b67a09d","securityGroups":[{"groupId":"sg-08b5fcba51df70de3","groupName":"hr-app-1171-access"}]}],"tags":[{"key":"Name","value":"hr-app-1171"}]}},"service":{"serviceName":"guardduty","detectorId":"9ac4f07be2d15836b7a09c3e4f6d2a18","action":{"actionType":"NETWORK_CONNECTION","networkConnectionAction":{"connectionDirection":"OUTBOUND","protocol":"TCP","blocked":true,"remoteIpDetails":{"ipAddressV4":"203.0.113.132","organization":{"asn":"64501","asnOrg":"Example Transit","isp":"Example Transit"}},"localPortDetails":{"port":49731},"remotePortDetails":{"port":8443}}},"resourceRole":"ACTOR","additionalInfo":{"type":"default","value":"{}","relatedEventIds":["ad112f41a4b1da708ef4108f1f62425858b2e8f70d17b82d","495b317c09035b80215087b615b8b469672da67c9d92b23f","60f1c2aabbc48a69c3b95d0f66591ea0739dd793c8009648","c8b4fcab797af79a5c092f722deb10312df1584d27078248","efde75f068ad39ed4bbd781a6de454179e16853fc8cf33b8","5b63e898ee1bc1699be9432a914a22de88868e797d4e0ab8","1ebe735c16f24b5e2b3ca5ad0b9e4ba9a38240f37584381c","a8475315020780a9cbf14a3d8b6c20e1d7f78e60bd0dcadf","ea2552282ec18c6ea3817f5530d3002432d677ec6abee82c","0aea352b039c77b49d13fdde7bd621e527d44ee6ee10828a","5bba9d3cd448a7ff45ea85768cb096cf7efa71df92392857","1f4b681d37f9bfcc831834b53203e77378c28b7467344115","a9e0587dee031607cbcb9c83ce049bc28b3adff69546aa76","23990b2e7e835f3ca0fcc69fe67e132fd12aa121b5914236","b01b872fbe0b62206136648cb05c89e4c8166ac7cc48bbb9","95883ecc48d5f02945b65afc5fdebec550eeddff5d5755a8","0054f8eecaf86e972c665e9caf2f345f36188fbc61014848","adbc9612b9a3b266faacf46e835430d2a566974d6932b40a","407b3122052d235df512272bcef7dae0592d796c7c8bbb02","f2318ec1a1f39519459808795de691dd392fdc608566b586","7b5de93f08ca6baa9f7979f8e1f191a7c752a3efb697b3f4","5f25390ced486ca38b39897c31fdf682e7c4f38708b847b9","57aec5235721a3fc84b302ef93830829f0dd5920c5397a48","69ceb931bcbec274ecfb899e0f1e5347a38b5777af3f2f09","a2e3fda46d35f6470dabf0f374ad029492a70af568c87832","330d932b7dfed23849d610a9e49dec2bdfdbadd65b02d877","7940095c9e6d338f7761c6f1596010401ebe6f57799d9ce1","b5d1ee6eaff3563aac55a968099037aa7c6a06f42b0f16e9","3ccf9c50a8109d1c0c5206705445186a05c2c1772eba43b9","276eef322baa35c6368e74941101b864604a897b4f788010","6e45509fcf29103f8e25ce770b5978691b68069898af5d19","055e85b637a2392101fddb40378918cb53c9d433f1bbe67a","fa5450ac08594eac63573068cebec8fef2ae60fec80327d3","f0feaf329f270a30fd83ee2d6800882cc223c6d3a46cbd2b","def59d285a3c4c92907be1e7e860c64e58f0f961d6f7e562","280ca51ae118bf4aa82b81ce7f04a2849e3f921efcb24e8f","3dae721f39aab35c2cc5894f9fd33ea5f39c6bf0a8ce57df","5b2213764b7cbf127e9db5f23927aebd10444b345b6fa56e","1768c2792f1f6f32fa312d1b28cad0bdceab92e10f3ce7ba","c07d1297653d5160005933b9a14cf4822c7d3c7fe8829ad1","a4d735dbdce93e04f74aa2e8ba3770f935d40a879c53301a"]},"eventFirstSeen":"2027-01-06T08:25:38.770Z","eventLastSeen":"2027-01-06T08:27:38.770Z","archived":false,"count":1}},"rawCut":false}');
insert into "webhook_deliveries" values ('evt_0hprs5eacpc1ddb2cafc6cb','whk_0hprs5dkwt41b4d99c72b66','org_0hprs5djh4078f3621c9b4f','alert.created','alert','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734',1,0,'pending',0,0,0,NULL,1799224119714,1799224119714,1799224119714,NULL);
insert into "webhook_deliveries" values ('evt_0hprs5ebbfc4f3b57bce64b','whk_0hprs5dkwt41b4d99c72b66','org_0hprs5djh4078f3621c9b4f','alert.created','alert','C2:1eb00a5c0da15dd327d7be151a6c917d',1,0,'pending',0,0,0,NULL,1799224119759,1799224119759,1799224119759,NULL);
insert into "paging_groups" values ('grp_0hprs5djhvsc46a9a25bb43','org_0hprs5djh4078f3621c9b4f','Everyone',1,'[{"source":"E1","minSeverity":"info"},{"source":"E2","minSeverity":"info"},{"source":"C1","minSeverity":"info"},{"source":"C2","minSeverity":"info"}]');
insert into "pages" values ('pag_0hprs5eagk8aade9eb3357f','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djlqo09ba1bd8fa5f','alert','dropped','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','E1','con_0hprs5dn7dce7f0c2e704c1',1,'PowerShell downloaded and ran a remote script',1,1799224119719,1799224119719,NULL);
insert into "pages" values ('pag_0hprs5eagk9672a11f8abdb','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djo2049484956f7cc','alert','dropped','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','E1','con_0hprs5dn7dce7f0c2e704c1',1,'PowerShell downloaded and ran a remote script',1,1799224119719,1799224119719,NULL);
insert into "pages" values ('pag_0hprs5eagka038f738de5a5','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djplk40280c77cab0','alert','dropped','E1:7c1e5a90d3b84f6297ae04c5b1f8d263:ind:39706e2da563f3eb794d4a992d62716c:766900163795-56451-72771734','E1','con_0hprs5dn7dce7f0c2e704c1',1,'PowerShell downloaded and ran a remote script',1,1799224119719,1799224119719,NULL);
insert into "pages" values ('pag_0hprs5ebdqo7219a74a12f2','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djlqo09ba1bd8fa5f','alert','sent','C2:1eb00a5c0da15dd327d7be151a6c917d','C2','con_0hprs5doq5k0d21cb3aae72',1,'hr-app-1171 connected out on an unusual port',1,1799224119762,1799224119762,NULL);
insert into "pages" values ('pag_0hprs5ebdqpde8d2b616306','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djo2049484956f7cc','alert','sent','C2:1eb00a5c0da15dd327d7be151a6c917d','C2','con_0hprs5doq5k0d21cb3aae72',1,'hr-app-1171 connected out on an unusual port',1,1799224119762,1799224119762,NULL);
insert into "pages" values ('pag_0hprs5ebdqq169e525c0e3d','org_0hprs5djh4078f3621c9b4f','mem_0hprs5djplk40280c77cab0','alert','sent','C2:1eb00a5c0da15dd327d7be151a6c917d','C2','con_0hprs5doq5k0d21cb3aae72',1,'hr-app-1171 connected out on an unusual port',1,1799224119762,1799224119762,NULL);
insert into "paged_alerts" values ('org_0hprs5djh4078f3621c9b4f','C2:1eb00a5c0da15dd327d7be151a6c917d','set_0hprs5ebeig413c1712e78f','C2','con_0hprs5doq5k0d21cb3aae72',1,'hr-app-1171 connected out on an unusual port');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5eagk8aade9eb3357f','set_0hprs5eai3safb12f3b5239');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5eagk9672a11f8abdb','set_0hprs5eai3safb12f3b5239');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5eagka038f738de5a5','set_0hprs5eai3safb12f3b5239');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5ebdqo7219a74a12f2','set_0hprs5ebeig413c1712e78f');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5ebdqpde8d2b616306','set_0hprs5ebeig413c1712e78f');
insert into "page_sets" values ('org_0hprs5djh4078f3621c9b4f','pag_0hprs5ebdqq169e525c0e3d','set_0hprs5ebeig413c1712e78f');
