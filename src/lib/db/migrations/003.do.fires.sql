create table fire_events (
  id text primary key,
  source_id text not null,
  feed_key text not null,
  matches_by_overlap boolean not null,
  agency text not null,
  state text not null,
  kind text not null,
  warning_level text not null,
  title text not null,
  status text not null,
  action text,
  description text,
  is_finished boolean not null,
  geometry json not null,
  area_type text,
  updated_at timestamptz not null,
  url text,
  -- A hash of the agency's fields. Readers reload a row only when it differs.
  content_hash text not null,
  -- The last poll in which the event appeared, became a warning or rose in level.
  escalated_at timestamptz not null,
  missing_since timestamptz,
  -- True if the event left the feed in a response that was probably partial.
  is_held boolean not null default false,
  retired_at timestamptz
);

create index fire_events_feed_key on fire_events (source_id, feed_key);
create index fire_events_active on fire_events (source_id) where retired_at is null;

-- One row per change of kind, level, status or action.
create table fire_revisions (
  id bigint generated always as identity primary key,
  event_id text not null references fire_events on delete cascade,
  recorded_at timestamptz not null,
  kind text not null,
  warning_level text not null,
  status text not null,
  action text
);

create index fire_revisions_event on fire_revisions (event_id);
