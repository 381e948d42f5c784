import type { Migrations } from '../storage/migrate.ts';

/** The user's choice of cities, which outlasts anything downloaded for them. */
export const citiesMigrations: Migrations = [
  [
    `CREATE TABLE cities (
       id TEXT PRIMARY KEY,
       name TEXT NOT NULL,
       label TEXT NOT NULL,
       south REAL NOT NULL,
       west REAL NOT NULL,
       north REAL NOT NULL,
       east REAL NOT NULL,
       clipped INTEGER NOT NULL,
       attempted_at INTEGER NOT NULL
     )`,
  ],
];

/** Cities that overlap share their cells. Boxes are in 100,000ths of a degree, to be small. */
export const streetsMigrations: Migrations = [
  [
    `CREATE TABLE city_copies (
       city_id TEXT PRIMARY KEY,
       downloaded_at INTEGER NOT NULL,
       cells TEXT NOT NULL
     )`,
    `CREATE TABLE street_cells (
       cell INTEGER PRIMARY KEY,
       edition TEXT NOT NULL,
       bytes INTEGER NOT NULL,
       south INTEGER,
       west INTEGER,
       height INTEGER,
       width INTEGER
     )`,
    `CREATE TABLE street_lines (
       cell INTEGER,
       kind INTEGER,
       number INTEGER,
       south INTEGER NOT NULL,
       west INTEGER NOT NULL,
       height INTEGER NOT NULL,
       width INTEGER NOT NULL,
       name TEXT,
       path TEXT NOT NULL,
       PRIMARY KEY (cell, kind, number)
     ) WITHOUT ROWID`,
    `CREATE TABLE street_names (
       cell INTEGER,
       keys TEXT,
       kind INTEGER NOT NULL,
       number INTEGER NOT NULL,
       PRIMARY KEY (cell, keys)
     ) WITHOUT ROWID`,
  ],
];
