import type { Language } from '../language';

import { en, type Translation } from './en';
import { ru } from './ru';
import { uz } from './uz';

export const TRANSLATIONS: Record<Language, Translation> = { uz, ru, en };
