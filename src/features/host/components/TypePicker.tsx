import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { OptionButton } from '@/components/OptionButton';
import { CHALLENGE_ICONS } from '@/text/challengeText';
import { GAP, RADII } from '@/theme/metrics';

const GROUP_TYPES = ['accountability', 'race'] as const;

type GroupType = (typeof GROUP_TYPES)[number];

export function TypePicker({
  value,
  onChange,
}: {
  value: GroupType;
  onChange: (type: GroupType) => void;
}) {
  return (
    <View role="radiogroup" aria-label={t('host.type')} style={styles.group}>
      {GROUP_TYPES.map((type) => {
        const tone = type === value ? 'accent' : undefined;
        return (
          <OptionButton
            key={type}
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={styles.option}
          >
            <Icon name={CHALLENGE_ICONS[type].icon} tone={tone} />
            <AppText variant="rowTitle" tone={tone}>
              {t(`challenge.types.${type}`)}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {t(`host.typeHints.${type}`)}
            </AppText>
          </OptionButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    minWidth: '46%',
    alignItems: 'flex-start',
    borderRadius: RADII.input,
    paddingHorizontal: GAP,
    paddingVertical: GAP,
  },
});
