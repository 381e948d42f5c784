import type { Migrations } from '../storage/migrate.ts';

export const tablesMigrations: Migrations = [
  [
    // Rows lie in the order of arrival: ordered by id, each would be written to another page.
    // `area` is set on rows that stand in until the world has arrived.
    `CREATE TABLE tables (
      slot INTEGER PRIMARY KEY, id INTEGER NOT NULL UNIQUE, x INTEGER NOT NULL, y INTEGER NOT NULL,
      lat REAL NOT NULL, lon REAL NOT NULL, room TEXT NOT NULL, amenities INTEGER NOT NULL,
      search_key TEXT, record TEXT NOT NULL, area TEXT)`,
    'CREATE INDEX table_search_keys ON tables (slot, search_key) WHERE search_key IS NOT NULL',
    `CREATE VIRTUAL TABLE table_index
      USING rtree_i32(slot, x, max_x, y, max_y, +id, +lat, +lon, +room, +amenities)`,

    // Running totals on three coarse grids, so that a view of a continent need not visit each table.
    `CREATE TABLE table_totals (
      shift INTEGER, x INTEGER, y INTEGER, amenities INTEGER,
      count INTEGER NOT NULL, sum_x INTEGER NOT NULL, sum_y INTEGER NOT NULL, sum_id INTEGER NOT NULL,
      PRIMARY KEY (shift, x, y, amenities)) WITHOUT ROWID`,
    'CREATE VIEW table_grids (shift) AS VALUES (16), (18), (20)',

    // A row of the world replaces any that differs. A row of an area replaces none.
    `CREATE TRIGGER table_offered BEFORE INSERT ON tables WHEN new.area IS NULL BEGIN
      DELETE FROM tables WHERE id = new.id AND (area IS NOT NULL OR record <> new.record);
    END`,
    `CREATE TRIGGER table_added AFTER INSERT ON tables BEGIN
      INSERT INTO table_index VALUES (
        new.slot, new.x, new.x, new.y, new.y, new.id, new.lat, new.lon, new.room, new.amenities);
      INSERT INTO table_totals
        SELECT shift, new.x >> shift << shift, new.y >> shift << shift, new.amenities,
          1, new.x, new.y, new.id
        FROM table_grids WHERE true
        ON CONFLICT DO UPDATE
        SET count = count + 1, sum_x = sum_x + new.x, sum_y = sum_y + new.y, sum_id = sum_id + new.id;
    END`,
    `CREATE TRIGGER table_removed AFTER DELETE ON tables BEGIN
      DELETE FROM table_index WHERE slot = old.slot;
      UPDATE table_totals
        SET count = count - 1, sum_x = sum_x - old.x, sum_y = sum_y - old.y, sum_id = sum_id - old.id
        WHERE (shift, x, y, amenities) IN (
          SELECT shift, old.x >> shift << shift, old.y >> shift << shift, old.amenities
          FROM table_grids);
    END`,

    'CREATE TABLE table_areas (area TEXT PRIMARY KEY, fetched_at INTEGER NOT NULL)',
    // One row, once the whole world is stored.
    'CREATE TABLE table_world (epoch TEXT NOT NULL, as_of TEXT NOT NULL)',
  ],
];
