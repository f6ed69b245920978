import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

/** Segments share this much of the track equally; longer labels take the rest. */
const MIN_TOTAL_WIDTH_PERCENT = 84;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

export function SegmentedControl<Value extends string | number | null>({
  options,
  value,
  onChange,
  'aria-label': accessibleName,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TabList
      aria-label={accessibleName}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: `${MIN_TOTAL_WIDTH_PERCENT / options.length}%` },
            ]}
          >
            <View
              style={[
                styles.pill,
                isSelected && {
                  backgroundColor: colors.background,
                  boxShadow: shadows.raised,
                },
              ]}
            >
              <AppText
                variant="calloutStrong"
                color={isSelected ? 'textHeading' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  pill: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
