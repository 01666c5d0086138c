// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules';

import { formatInteger, formatMoney, formatShortMoney } from '@stakewalk/domain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import translation from '@/locales/en/translation.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('integer', formatInteger);
i18next.services.formatter?.add('money', formatMoney);
i18next.services.formatter?.add('dollars', formatShortMoney);
