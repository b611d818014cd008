import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { createThemedStyles } from '@/hooks/use-theme';
import { settingsSchema } from '@/lib/settings/schema';
import { formatIsoWeekday, ISO_WEEKDAYS } from '@/lib/time/local-date';

const ONE_ROW_MIN_WIDTH = 320;

const weekdaysResolver = zodResolver(settingsSchema.pick({ reminderDays: true }));

type Props = { weekdays: number[]; onChange: (weekdays: number[]) => void };

/** Saves on each tap. A tap that would clear the last day shows an error and changes nothing. */
export function WeekdayField({ weekdays, onChange }: Props): ReactNode {
  const styles = useStyles();
  const fitsOneRow = useContentWidth() >= ONE_ROW_MIN_WIDTH;
  const { control, handleSubmit } = useForm({
    resolver: weekdaysResolver,
    values: { reminderDays: weekdays },
  });
  const { field, fieldState } = useController({ control, name: 'reminderDays' });

  function toggleWeekday(weekday: number): void {
    field.onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((day) => day !== weekday)
        : [...weekdays, weekday].sort(),
    );
    void handleSubmit(({ reminderDays }) => onChange(reminderDays))();
  }

  return (
    <View style={styles.field}>
      <View style={[styles.days, !fitsOneRow && styles.twoRows]}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isChecked = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatIsoWeekday(weekday, 'EEEE')}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.circle, isChecked && styles.checked]}>
                <Text
                  variant={isChecked ? 'detailLabel' : 'detail'}
                  color={isChecked ? 'primaryForeground' : 'foregroundSecondary'}
                  isConstrained
                >
                  {formatIsoWeekday(weekday, 'EEEEEE')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  // Seven full-size targets need some of the card's padding.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.md,
  },
  twoRows: { alignSelf: 'center', width: 4 * MIN_TOUCH_TARGET },
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
