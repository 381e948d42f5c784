-- Up Migration

-- Each Overpass server that was asked in vain since the last refresh. Kept here, and not in memory,
-- so that neither a restart nor another process cuts a pause short.
CREATE TABLE overpass_pauses (
  server bytea PRIMARY KEY, -- a hash of its address, which may hold a key
  since timestamptz NOT NULL,
  ms double precision NOT NULL,
  reason text -- null if the try was broken off
);
