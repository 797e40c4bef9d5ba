-- Incremented by every transaction that changes a dataset, so API processes know what to reload.
create table dataset_versions (
  dataset text primary key,
  version bigint not null
);

create table source_states (
  source_id text primary key,
  is_configured boolean not null default true,
  last_attempt_at timestamptz,
  last_success_at timestamptz,
  -- Null if the last attempt succeeded.
  last_error text,
  -- The feed's own build time. For a model, the time of the held run.
  built_at timestamptz,
  newest_item_at timestamptz,
  rejected_count integer not null default 0,
  is_incomplete boolean not null default false,
  checkpoint jsonb
);

create table worker_heartbeats (
  worker_id text primary key,
  seen_at timestamptz not null,
  has_push_channel boolean not null
);
