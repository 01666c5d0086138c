import { formatShortMoney, GROUP_BUY_IN_CENTS } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { FormTextInput } from '@/components/FormTextInput';
import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { playSelectionHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import type { HostForm } from '../hooks/useHostForm';

const INCREMENT_CENTS = 500;

/** An amount that can be typed, or changed by $5 with the buttons beside it. */
export function BuyInInput({ form, onType }: { form: HostForm; onType: () => void }) {
  const backgroundColor = useThemeColors().tones.accent.background;
  const { min, max } = GROUP_BUY_IN_CENTS;

  const renderButton = (icon: 'add' | 'remove', changeCents: number) => (
    <TapTarget
      aria-label={t(icon === 'add' ? 'host.raiseBuyIn' : 'host.lowerBuyIn')}
      style={[styles.button, { backgroundColor }]}
      onPress={() => {
        const cents = Math.min(Math.max((form.terms.buyInCents ?? 0) + changeCents, min), max);
        form.setValue('buyInCents', formatShortMoney(cents), { shouldValidate: true });
        playSelectionHaptic();
      }}
    >
      <Icon name={icon} tone="accent" />
    </TapTarget>
  );

  return (
    <FormTextInput
      control={form.control}
      name="buyInCents"
      label={t('host.buyIn')}
      inputMode="numeric"
      selectTextOnFocus
      onChange={onType}
      leading={renderButton('remove', -INCREMENT_CENTS)}
      trailing={renderButton('add', INCREMENT_CENTS)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 24, textAlign: 'center' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -11,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
