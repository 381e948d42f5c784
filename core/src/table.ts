import { z } from 'zod';
import { osmTypeSchema, tagsSchema } from './osm.ts';

const roomSchema = z.enum(['female', 'male', 'unisex', 'wheelchair', 'dedicated', 'unknown']);
export type Room = z.infer<typeof roomSchema>;

/** A documented value of `changing_table:location`. */
export const spotSchema = z.enum([
  'female_toilet',
  'male_toilet',
  'unisex_toilet',
  'wheelchair_toilet',
  'dedicated_room',
  'room',
  'sales_area',
  'outdoor',
]);
export type Spot = z.infer<typeof spotSchema>;

const wheelchairSchema = z.enum(['yes', 'limited', 'no']);
export type Wheelchair = z.infer<typeof wheelchairSchema>;

export const tableSchema = z.object({
  osmType: osmTypeSchema,
  osmId: z.int(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  version: z.int(),
  editedAt: z.iso.datetime(),
  name: z.string().nullable(),
  kind: z.string().nullable().describe('The main tag of the place, such as `amenity=cafe`.'),
  street: z.string().nullable(),
  floor: z.string().nullable(),

  room: roomSchema,
  spots: z.array(spotSchema).describe('Every place in which a table is recorded.'),
  roomText: z.string().nullable().describe('What could not be read as a place, as typed.'),
  roomInferred: z.boolean().describe('The room follows from toilets that are for one sex.'),
  makeshift: z.boolean(),

  wheelchair: wheelchairSchema.nullable().describe('Of the whole place.'),
  toiletWheelchair: wheelchairSchema.nullable(),
  playCorner: z.boolean(),
  playCornerRecorded: z.boolean(),
  highChair: z.boolean(),
  highChairRecorded: z.boolean(),

  hours: z
    .object({ text: z.string(), timeZone: z.string(), country: z.string().nullable() })
    .nullable()
    .describe('`opening_hours`, with the IANA zone and lower-case country code to read it by.'),
  fee: z
    .union([z.boolean(), z.string()])
    .nullable()
    .describe('The price as typed, or else whether there is one.'),
  customersOnly: z.boolean(),
  lock: z.enum(['key', 'centralKey', 'permit']).nullable(),

  tags: tagsSchema.describe('The raw tags that an answer changes, or whose meaning it can change.'),
});
export type Table = z.infer<typeof tableSchema>;
