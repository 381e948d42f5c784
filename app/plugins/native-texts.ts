import type { Language } from '../src/features/language/languages.ts';

const en = {
  whenInUse:
    'Your location is used to find the nearest changing table. The app never sends it anywhere.',
  always:
    'Your location keeps the widget up to date while the app is closed. The app never sends it anywhere.',
  name: 'Nearest changing table',
  description: 'Shows the closest changing table that you can reach.',
  open: 'Open the nearest changing table',
  firstLaunch: 'Open the app to find a table.',
  askSiri: 'Nearest table in ${applicationName}',
  openWithSiri: 'Open the nearest table in ${applicationName}',
};

export type NativeTexts = typeof en;

/** What the system shows before the app has run. The translations are model-made. */
export const NATIVE_TEXTS: Record<Language, NativeTexts> = {
  en,
  de: {
    whenInUse:
      'Mit deinem Standort findet die App den nächsten Wickeltisch. Sie sendet ihn nirgendwohin.',
    always:
      'Mit deinem Standort bleibt das Widget aktuell, auch wenn die App geschlossen ist. Sie sendet ihn nirgendwohin.',
    name: 'Nächster Wickeltisch',
    description: 'Zeigt den nächsten Wickeltisch, den du erreichen kannst.',
    open: 'Nächsten Wickeltisch öffnen',
    firstLaunch: 'Öffne die App, um einen Wickeltisch zu finden.',
    askSiri: 'Nächster Wickeltisch in ${applicationName}',
    openWithSiri: 'Öffne den nächsten Wickeltisch in ${applicationName}',
  },
  fr: {
    whenInUse:
      'Votre position sert à trouver la table à langer la plus proche. L’app ne l’envoie nulle part.',
    always:
      'Votre position tient le widget à jour quand l’app est fermée. L’app ne l’envoie nulle part.',
    name: 'Table à langer la plus proche',
    description: 'Affiche la table à langer la plus proche à laquelle vous avez accès.',
    open: 'Ouvrir la table à langer la plus proche',
    firstLaunch: 'Ouvrez l’app pour trouver une table à langer.',
    askSiri: 'Table à langer la plus proche dans ${applicationName}',
    openWithSiri: 'Ouvre la table à langer la plus proche dans ${applicationName}',
  },
  es: {
    whenInUse:
      'Tu ubicación se usa para encontrar el cambiador más cercano. La app no la envía a ningún sitio.',
    always:
      'Tu ubicación mantiene el widget al día mientras la app está cerrada. La app no la envía a ningún sitio.',
    name: 'Cambiador más cercano',
    description: 'Muestra el cambiador más cercano al que puedes acceder.',
    open: 'Abrir el cambiador más cercano',
    firstLaunch: 'Abre la app para encontrar un cambiador.',
    askSiri: 'Cambiador más cercano en ${applicationName}',
    openWithSiri: 'Abre el cambiador más cercano en ${applicationName}',
  },
  it: {
    whenInUse:
      'La tua posizione serve a trovare il fasciatoio più vicino. L’app non la invia a nessuno.',
    always:
      'La tua posizione tiene aggiornato il widget quando l’app è chiusa. L’app non la invia a nessuno.',
    name: 'Fasciatoio più vicino',
    description: 'Mostra il fasciatoio più vicino a cui puoi accedere.',
    open: 'Apri il fasciatoio più vicino',
    firstLaunch: 'Apri l’app per trovare un fasciatoio.',
    askSiri: 'Fasciatoio più vicino in ${applicationName}',
    openWithSiri: 'Apri il fasciatoio più vicino in ${applicationName}',
  },
  nl: {
    whenInUse:
      'Met je locatie vindt de app de dichtstbijzijnde verschoontafel. De app stuurt je locatie nergens heen.',
    always:
      'Met je locatie blijft de widget actueel als de app gesloten is. De app stuurt je locatie nergens heen.',
    name: 'Dichtstbijzijnde verschoontafel',
    description: 'Toont de dichtstbijzijnde verschoontafel waar je bij kunt.',
    open: 'Open de dichtstbijzijnde verschoontafel',
    firstLaunch: 'Open de app om een verschoontafel te vinden.',
    askSiri: 'Dichtstbijzijnde verschoontafel in ${applicationName}',
    openWithSiri: 'Open de dichtstbijzijnde verschoontafel in ${applicationName}',
  },
  pl: {
    whenInUse:
      'Twoja lokalizacja służy do znalezienia najbliższego przewijaka. Aplikacja nigdzie jej nie wysyła.',
    always:
      'Dzięki Twojej lokalizacji widżet jest aktualny, gdy aplikacja jest zamknięta. Aplikacja nigdzie jej nie wysyła.',
    name: 'Najbliższy przewijak',
    description: 'Pokazuje najbliższy przewijak, do którego masz dostęp.',
    open: 'Otwórz najbliższy przewijak',
    firstLaunch: 'Otwórz aplikację, aby znaleźć przewijak.',
    askSiri: 'Najbliższy przewijak w ${applicationName}',
    openWithSiri: 'Otwórz najbliższy przewijak w ${applicationName}',
  },
  ja: {
    whenInUse:
      '最寄りのおむつ交換台を探すために位置情報を使用します。アプリが位置情報を外部に送信することはありません。',
    always:
      'アプリを閉じている間もウィジェットを更新するために位置情報を使用します。アプリが位置情報を外部に送信することはありません。',
    name: '最寄りのおむつ交換台',
    description: '利用できる最寄りのおむつ交換台を表示します。',
    open: '最寄りのおむつ交換台を開く',
    firstLaunch: 'アプリを開いておむつ交換台を探してください。',
    askSiri: '${applicationName}で最寄りのおむつ交換台',
    openWithSiri: '${applicationName}で最寄りのおむつ交換台を開いて',
  },
};

export function inEachLanguage<Value>(pick: (texts: NativeTexts) => Value): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(NATIVE_TEXTS).map(([code, texts]) => [code, pick(texts)]),
  );
}
