-- Up Migration

-- One row. Every writer updates it first, so its row lock puts all writes in one order.
CREATE TABLE mirror (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  revision integer NOT NULL DEFAULT 0,
  written_at timestamptz NOT NULL DEFAULT now(),
  refreshes integer NOT NULL DEFAULT 0,
  -- The rest is null until the first load.
  sequence integer, -- the last diff applied since the last snapshot
  -- These three are by OpenStreetMap's clock.
  osm_time timestamptz, -- the newest data taken in; never goes back
  complete_until timestamptz, -- where the feed resumes while there is no sequence
  snapshot_base timestamptz, -- of the last accepted snapshot
  refreshed_at timestamptz
);
INSERT INTO mirror DEFAULT VALUES;

-- Every object that has or once had a table. No row is ever deleted: a tombstone's version
-- keeps an old snapshot or a replayed diff from bringing the table back.
CREATE TABLE osm_objects (
  ref text COLLATE "C" PRIMARY KEY, -- such as node/123
  version integer NOT NULL,
  edited_at timestamptz NOT NULL,
  tags json, -- null in a tombstone; not jsonb, which refuses some strings that JSON allows
  parts text NOT NULL, -- the nodes of a way, or the members of a relation
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lon double precision CHECK (lon BETWEEN -180 AND 180),
  placed_at timestamptz, -- when the position held; null while a new one is awaited
  -- The last write that changed what is served of this row.
  revision integer NOT NULL,
  stored_at timestamptz, -- null for the first load, which is no change to anyone
  CHECK ((lat IS NULL) = (lon IS NULL))
);
CREATE INDEX ON osm_objects (revision);
CREATE INDEX ON osm_objects (ref) WHERE tags IS NOT NULL AND placed_at IS NULL;
