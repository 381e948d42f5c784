import fc from 'fast-check';
import { activateLanguage } from '../../app/src/features/language/i18n.ts';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
activateLanguage('en');
