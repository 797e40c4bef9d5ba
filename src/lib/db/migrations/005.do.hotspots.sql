create table hotspots (
  detected_at timestamptz not null,
  satellite text not null,
  lat double precision not null,
  lon double precision not null,
  -- Fire radiative power in megawatts.
  power_mw double precision,
  confidence text,
  primary key (detected_at, satellite, lat, lon)
);
