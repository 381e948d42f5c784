import type { Random } from './random.ts';

const words = (text: string) => text.trim().split(/\s+/);

export const STEMS = words(`
  Ahorn Akazien Amsel Anger Apfel Auen Bach Bäcker Berg Birken Blumen Brunnen Buchen Burg Dahlien
  Drossel Eichen Erlen Eschen Falken Färber Feld Fichten Finken Fischer Flieder Garten Gerber
  Ginster Glocken Hafen Hasel Heide Hirten Holunder Hopfen Jäger Kanal Kastanien Kiefern Kirsch
  Kloster Korn Kranich Lerchen Lilien Linden Malven Meisen Mohn Mühlen Nelken Nuss Pappel Quellen
  Reben Reiher Rosen Salz Schäfer Schilf Schleusen Schloss Schmiede Schul Schwalben Seiler Sonnen
  Sperber Stern Storchen Tannen Teich Töpfer Tulpen Turm Ulmen Veilchen Wald Weber Weiden Wiesen
  Winzer Ziegel`);

/** The commonest first. */
export const STREET_ENDINGS = words('straße gasse weg allee steig zeile damm pfad');
const HOUSE_ENDINGS = words('hof eck haus garten blick stube tor platz winkel laube insel brücke');

export function streetName(random: Random): string {
  return random.pick(STEMS) + random.pick(STREET_ENDINGS);
}

export function houseName(random: Random): string {
  return random.pick(STEMS) + random.pick(HOUSE_ENDINGS);
}
