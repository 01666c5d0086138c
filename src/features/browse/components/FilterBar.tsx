import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { OptionButton } from '@/components/OptionButton';
import { OptionGroup } from '@/components/OptionGroup';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { getGoalOptions, getLengthOptions } from '@/text/challengeText';
import { GAP, GUTTER } from '@/theme/metrics';

import { type BrowseFilters, NO_FILTERS } from '../browseService';

interface FilterBarProps {
  filters: BrowseFilters;
  onChange: (filters: BrowseFilters) => void;
}

/** The two filter pills and the sheet that they open. Pressing a selected option clears it. */
export function FilterBar({ filters, onChange }: FilterBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lengthDays, goalSteps } = filters;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <Row gap={8} style={styles.bar}>
      <FilterPill
        icon="calendar-outline"
        label={lengthDays ? t('challenge.dayCount', { count: lengthDays }) : t('browse.anyLength')}
        isSelected={lengthDays !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <FilterPill
        icon="footsteps"
        label={goalSteps ? t('browse.goalFilter', { goalSteps }) : t('browse.anyGoal')}
        isSelected={goalSteps !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('browse.filterTitle')} onClose={closeSheet}>
          <OptionGroup
            label={t('host.length')}
            options={getLengthOptions()}
            value={lengthDays}
            onChange={(value) =>
              onChange({ ...filters, lengthDays: value === lengthDays ? null : value })
            }
          />
          <OptionGroup
            label={t('host.goal')}
            options={getGoalOptions()}
            value={goalSteps}
            onChange={(value) =>
              onChange({ ...filters, goalSteps: value === goalSteps ? null : value })
            }
          />
          <Button
            variant="text"
            label={t('browse.showAll')}
            onPress={() => {
              onChange(NO_FILTERS);
              closeSheet();
            }}
          />
          <Button label={t('browse.showResults')} onPress={closeSheet} />
        </Sheet>
      )}
    </Row>
  );
}

interface FilterPillProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function FilterPill({ icon, label, isSelected, onPress }: FilterPillProps) {
  const tone = isSelected ? 'accent' : undefined;
  return (
    <OptionButton role="button" isSelected={isSelected} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={15} tone={tone} />
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.4} style={styles.pillLabel}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} tone={tone} />
    </OptionButton>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  pill: { flexBasis: 0, flexDirection: 'row', gap: 5, paddingHorizontal: 6 },
  pillLabel: { flexShrink: 1 },
});
