-- The columns that rate-limiter-flexible expects. Unlogged: a crash only resets the counters.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  -- Milliseconds since the epoch.
  expire bigint
);
