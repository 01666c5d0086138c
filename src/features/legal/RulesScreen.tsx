import { t } from 'i18next';

import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
  { key: 'accountability', icon: 'footsteps', tone: 'accent' },
  { key: 'race', icon: 'flag', tone: 'accent' },
  { key: 'solo', icon: 'person', tone: 'pending' },
  { key: 'steps', icon: 'heart', tone: 'error' },
  { key: 'deadlines', icon: 'time', tone: 'pending' },
  { key: 'joining', icon: 'people', tone: 'accent' },
  { key: 'money', icon: 'wallet', tone: 'success' },
  { key: 'fairPlay', icon: 'shield-checkmark', tone: 'success' },
] as const;

export function RulesScreen() {
  const sections = SECTIONS.map(({ key, ...appearance }) => ({
    ...appearance,
    heading: t(`rules.${key}.heading`),
    body: t(`rules.${key}.body`),
  }));
  return <ArticleScreen title={t('rules.title')} sections={sections} />;
}
