-- Up Migration

-- Towns and their districts from GeoNames, and the regions and countries that they lie in.
CREATE TABLE places (
  id integer PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('town', 'district', 'region')),
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  radius integer NOT NULL, -- metres
  county text,
  region text,
  region_code text,
  country text NOT NULL
);
CREATE INDEX ON places (lat, lon);

CREATE TABLE place_names (
  key text COLLATE "C" NOT NULL,
  spellings text[] NOT NULL,
  weight real NOT NULL,
  place integer NOT NULL -- no foreign key, as checking each row would slow a load
);
CREATE INDEX ON place_names (key);
-- Gives the weightiest names with a prefix at once, however many share it.
CREATE INDEX ON place_names (left(key, 2), weight DESC, key);

-- Tables, streets and addresses: one row for each key that finds them.
CREATE TABLE sites (
  key text COLLATE "C" NOT NULL,
  number_key text COLLATE "C" NOT NULL, -- empty but for an address
  weight real NOT NULL,
  imported boolean NOT NULL,
  source text COLLATE "C" NOT NULL, -- an imported extract's name, or else a table such as node/123
  kind text NOT NULL CHECK (kind IN ('table', 'street', 'address')),
  name text,
  street text,
  number text,
  city text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180)
);
CREATE INDEX ON sites (key) WHERE number_key = '';
CREATE INDEX ON sites (left(key, 2), number_key, weight DESC, key, lat, lon);
CREATE INDEX ON sites (imported, source);

-- One row each: how far the two background jobs have come.
CREATE TABLE places_loaded (
  down_to_population double precision NOT NULL,
  imported_countries text[] NOT NULL -- the first load leaves these alone
);
INSERT INTO places_loaded VALUES ('Infinity', '{}');

CREATE TABLE tables_indexed (
  epoch text NOT NULL,
  revision integer NOT NULL,
  tag_rules integer NOT NULL
);
INSERT INTO tables_indexed VALUES ('', 0, 0);
