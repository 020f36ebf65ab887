import type { Language } from '@klarzeit/common';
import type { Translation } from '../translation';
import { ar } from './ar';
import { bg } from './bg';
import { de } from './de';
import { en } from './en';
import { pl } from './pl';
import { ro } from './ro';
import { ru } from './ru';
import { tr } from './tr';
import { uk } from './uk';

export const translations: Record<Language, Translation> = { ar, bg, de, en, pl, ro, ru, tr, uk };
