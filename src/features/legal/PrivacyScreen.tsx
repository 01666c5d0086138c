import { t } from 'i18next';

import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
  { key: 'steps', icon: 'lock-closed', tone: 'success' },
  { key: 'account', icon: 'person', tone: 'pending' },
  { key: 'others', icon: 'people', tone: 'accent' },
  { key: 'providers', icon: 'card', tone: 'pending' },
  { key: 'deletion', icon: 'trash', tone: 'error' },
] as const;

export function PrivacyScreen() {
  const sections = SECTIONS.map(({ key, ...appearance }) => ({
    ...appearance,
    heading: t(`privacy.${key}.heading`),
    body: t(`privacy.${key}.body`),
  }));
  return <ArticleScreen title={t('privacy.title')} sections={sections} />;
}
