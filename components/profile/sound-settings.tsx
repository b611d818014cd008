import type { ReactNode } from 'react';
import { SpeechRateSlider } from '@/components/profile/speech-rate-slider';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSettings } from '@/hooks/use-runtime';

export function SoundSettings(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <Section title="Voice and sound">
      <ListCard>
        <SwitchRow
          label="Voice guidance"
          value={settings.voiceOn}
          onChange={(voiceOn) => updateSettings({ voiceOn })}
        />
        <SpeechRateSlider />
        <SwitchRow
          label="Spoken countdown"
          value={settings.spokenCountdown}
          onChange={(spokenCountdown) => updateSettings({ spokenCountdown })}
        />
        <SwitchRow
          label="Countdown beeps"
          value={settings.beeps}
          onChange={(beeps) => updateSettings({ beeps })}
        />
      </ListCard>
    </Section>
  );
}
