import { type ReactNode, useState } from 'react';
import { WeightSheet } from '@/components/profile/weight-sheet';
import { ActionRow } from '@/components/ui/action-row';
import { ListCard } from '@/components/ui/list-card';
import { OptionPicker } from '@/components/ui/option-picker';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Section } from '@/components/ui/section';
import { UNIT_LABELS } from '@/constants/labels';
import { useSettings } from '@/hooks/use-runtime';
import { settingsSchema } from '@/lib/settings/schema';
import { formatWeightAmount, WEIGHT_UNITS } from '@/lib/settings/weight';

const UNIT_OPTIONS = settingsSchema.shape.units.options.map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

export function BodySettings(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const { weightKg, units } = settings;
  const [openSheet, setOpenSheet] = useState<'weight' | 'units' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const weightText =
    weightKg === null
      ? 'Not set'
      : `${formatWeightAmount(weightKg, units)} ${WEIGHT_UNITS[units].symbol}`;

  return (
    <Section title="Body">
      <ListCard>
        <ActionRow label="Weight" value={weightText} onPress={() => setOpenSheet('weight')} />
        <ActionRow label="Units" value={UNIT_LABELS[units]} onPress={() => setOpenSheet('units')} />
      </ListCard>
      {openSheet === 'weight' && <WeightSheet onClose={closeSheet} />}
      {openSheet === 'units' && (
        <PickerSheet title="Units" onDone={closeSheet}>
          <OptionPicker
            label="Unit system"
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => updateSettings({ units: value })}
          />
        </PickerSheet>
      )}
    </Section>
  );
}
