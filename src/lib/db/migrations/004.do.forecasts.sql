-- The held run of each model. A newer run replaces the row and gets a new id.
create table forecast_runs (
  id integer generated always as identity primary key,
  model text not null unique,
  run_at timestamptz not null,
  -- Cell centres in degrees, as {start, step, count}.
  lat_axis jsonb not null,
  lon_axis jsonb not null
);

create table forecast_hours (
  run_id integer not null references forecast_runs on delete cascade,
  -- The start of the hour.
  valid_at timestamptz not null,
  -- One little-endian int32 per cell, in tenths of µg/m³, row by row from the south-west corner.
  -- A missing value is -1.
  cells bytea not null,
  primary key (run_id, valid_at)
);

-- Compressing three runs saves little space and slows every write and reload.
alter table forecast_hours alter column cells set storage external;

-- For each monitor and hour, each model's newest forecast that was held early enough to be scored.
create table monitor_forecasts (
  monitor_id text not null,
  -- The start of the hour.
  valid_at timestamptz not null,
  model text not null,
  pm25 double precision not null,
  primary key (monitor_id, valid_at, model)
);
