import { type ReactNode, useState } from 'react';
import { ListCard } from '@/components/ui/list-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { INTENSITY_DESCRIPTIONS, INTENSITY_LABELS } from '@/constants/labels';
import { useSettings } from '@/hooks/use-runtime';
import { INTENSITIES } from '@/lib/program/types';

/** Offers the next intensity up from the one that completed the cycle, if there is one. */
export function IntensitySuggestion(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const [completedIntensity] = useState(settings.intensity);
  const nextIntensity = INTENSITIES.at(INTENSITIES.indexOf(completedIntensity) + 1);
  if (!nextIntensity) return null;
  return (
    <ListCard>
      <SwitchRow
        label={`Try ${INTENSITY_LABELS[nextIntensity]} next cycle`}
        detail={INTENSITY_DESCRIPTIONS[nextIntensity]}
        value={settings.intensity === nextIntensity}
        onChange={(isOn) =>
          updateSettings({ intensity: isOn ? nextIntensity : completedIntensity })
        }
      />
    </ListCard>
  );
}
