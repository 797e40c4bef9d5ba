create table installations (
  id integer generated always as identity primary key,
  -- SHA-256 of the install id, which is the installation's only credential.
  install_id_hash bytea not null unique,
  push_token text unique,
  platform text,
  created_at timestamptz not null
);

-- Orders watch changes and deletions, so that a worker reloads only what it has not seen.
create sequence watch_revisions;

create table watches (
  id integer generated always as identity primary key,
  installation_id integer not null references installations,
  place_id text not null,
  name text not null,
  lat double precision not null,
  lon double precision not null,
  time_zone text not null,
  fire_mode text not null,
  include_planned_burns boolean not null,
  radius_km integer not null,
  pm25_threshold double precision not null,
  is_current_location boolean not null,
  saved_at timestamptz not null,
  revision bigint not null default nextval('watch_revisions'),
  unique (installation_id, place_id)
);

create index watches_revision on watches (revision);

create table watch_tombstones (
  revision bigint primary key default nextval('watch_revisions'),
  watch_id integer not null,
  deleted_at timestamptz not null
);

-- The labels of deleted watches that the alert history still refers to. No location is kept.
create table former_watches (
  installation_id integer not null references installations on delete cascade,
  id integer not null,
  place_id text not null,
  name text not null,
  time_zone text not null,
  deleted_at timestamptz not null,
  primary key (installation_id, id)
);

-- The tables below are written in bulk, so they have no foreign keys to check.

-- A watch with no row here is armed for PM2.5.
create table pm25_disarmed_watches (
  watch_id integer primary key,
  alerted_at timestamptz not null
);

-- The facts of a fire or reading at the time it matched. Immutable, and shared by all its matches.
create table alert_snapshots (
  id integer generated always as identity primary key,
  created_at timestamptz not null,
  content json not null
);

-- One row per installation and poll, until it is sent or expires. Index i of the three arrays is one match.
create table outbox (
  installation_id integer not null,
  id bigint generated always as identity,
  created_at timestamptz not null,
  -- Infinity while the installation has no token.
  due_at timestamptz not null default '-infinity',
  priority smallint not null,
  failure_count integer not null default 0,
  watch_ids integer[] not null,
  snapshot_ids integer[] not null,
  distances_metres integer[] not null,
  primary key (installation_id, id)
);

create index outbox_due on outbox (priority desc, due_at, id) where due_at < 'infinity';

-- Only the holder of an installation's lease sends to it, which keeps its pushes in order.
create table push_leases (
  installation_id integer primary key,
  holder_id uuid not null,
  expires_at timestamptz not null
);

-- Outbox rows that were sent, or that expired unsent.
create table alert_history (
  installation_id integer not null,
  id bigint not null,
  created_at timestamptz not null,
  sent_at timestamptz,
  watch_ids integer[] not null,
  snapshot_ids integer[] not null,
  distances_metres integer[] not null,
  primary key (installation_id, id)
);

create index alert_history_created_at on alert_history (created_at);
