import { CircleAlert } from '@icons/CircleAlert';
import { CircleCheck } from '@icons/CircleCheck';
import { Hash } from '@icons/Hash';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Banner, Button, Group, InputRow } from '@/components/kit';
import type { Loaded } from '@/features/bookings/scanning';
import { messageOf } from '@/lib/errors';
import { Viewfinder } from './Viewfinder';

// A USB scanner types into the focused field. On a touch screen that would raise the keyboard.
const AT_A_DESK = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

interface LabelScannerProps {
  /** The button under the typed number. */
  action: string;
  /** What it loads, says or throws is shown under the camera. */
  onLabel: (text: string) => Promise<Loaded | string | undefined>;
}

/** Reads label after label: by camera, by USB scanner, or as a typed number. */
export function LabelScanner({ action, onLabel }: LabelScannerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<ComponentProps<typeof Banner> | null>(null);

  async function take(text: string): Promise<void> {
    setOutcome(null);
    try {
      const loaded = await onLabel(text);
      if (!loaded) return;
      if (typeof loaded === 'string')
        return setOutcome({ title: loaded, tone: 'moving', icon: CircleCheck });
      const { booking, wasAboard } = loaded;
      const title = `${booking.number} ${wasAboard ? 'is already on this trip' : 'added'}`;
      setOutcome({ title, tone: wasAboard ? 'moving' : 'good', icon: CircleCheck });
    } catch (error) {
      setOutcome({ title: messageOf(error), tone: 'fault', icon: CircleAlert });
    }
  }
  const takeTyped = (): void => {
    if (!typed.trim()) return;
    // Emptied at once, since a scanner may already be typing the next label.
    setTyped('');
    void take(typed);
  };
  return (
    <>
      <Viewfinder onCode={take} />
      {outcome && <Banner {...outcome} />}
      <Group>
        <InputRow
          label="Number"
          spokenLabel="Consignment number"
          placeholder="LR, bill or mark"
          icon={Hash}
          autoCapitalize="characters"
          autoFocus={AT_A_DESK}
          enterKeyHint="go"
          blurOnSubmit={false}
          maxLength={300}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={takeTyped}
        />
      </Group>
      <Button
        kind="secondary"
        label={action}
        disabled={!typed.trim()}
        onPress={takeTyped}
      />
    </>
  );
}
