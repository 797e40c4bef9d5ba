create table monitors (
  id text primary key,
  source_id text not null,
  name text not null,
  state text not null,
  lat double precision not null,
  lon double precision not null,
  is_indicative boolean not null,
  -- The latest reading that has a value.
  latest_observed_at timestamptz,
  latest_pm25 double precision
);

create table readings (
  monitor_id text not null references monitors on delete cascade,
  -- The end of the averaged hour.
  observed_at timestamptz not null,
  pm25 double precision,
  primary key (monitor_id, observed_at)
);
