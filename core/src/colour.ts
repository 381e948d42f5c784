import type { Room } from './table.ts';

export type View = 'dad' | 'mum';
export type Colour = 'green' | 'red' | 'grey';

const CLOSED_TO: Record<View, Room> = { dad: 'female', mum: 'male' };

export function colourOf(room: Room, view: View): Colour {
  if (room === 'unknown') return 'grey';
  return room === CLOSED_TO[view] ? 'red' : 'green';
}
