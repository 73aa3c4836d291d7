import type { Place } from '@lorrybook/domain/bookings/route';
import { formatInstant } from '@lorrybook/domain/time';
import type { Journey } from '@lorrybook/domain/tracking/journey';
import { type ReactNode, useState } from 'react';
import { correctTown } from '@/actions/tracking';
import { CitySheet } from '@/components/bookings/CityPicker';
import { Button, chooseAction, toastDone, useAction } from '@/components/kit';

const MOST_OFFERED = 6;

interface CorrectTownButtonProps {
  tripId: string;
  towns: Journey['towns'];
}

/** Lets staff change or remove a town that was posted by hand. */
export function CorrectTownButton({ tripId, towns }: CorrectTownButtonProps): ReactNode {
  const [changingAt, setChangingAt] = useState<string>();
  const posted = towns.filter(({ byHand }) => byHand).slice(0, MOST_OFFERED);
  const save = useAction(async (at: string, place?: Place) => {
    await correctTown(tripId, {
      at,
      city: place?.name ?? null,
      stateCode: place?.stateCode,
    });
    toastDone(place ? `Changed to ${place.name}` : 'Removed');
  });
  const ask = async (): Promise<void> => {
    const actions = posted.map(({ city, at }) => ({
      label: `${city} · ${formatInstant(at)}`,
    }));
    const index =
      posted.length > 1 ? await chooseAction({ title: 'Which one?', actions }) : 0;
    const town = posted[index ?? -1];
    if (!town) return;
    const choice = await chooseAction({
      title: 'Correct a posted town',
      message: `“${town.city}” was posted on ${formatInstant(town.at)}.`,
      actions: [{ label: 'Choose the right town' }, { label: 'Remove it', danger: true }],
    });
    if (choice === 0) setChangingAt(town.at);
    if (choice === 1) await save.run(town.at);
  };
  if (posted.length === 0) return null;
  return (
    <>
      <Button
        kind="plain"
        size="small"
        label="Correct a posted town"
        busy={save.busy}
        onPress={ask}
      />
      {changingAt && (
        <CitySheet
          title="It was at"
          onPick={(place) => save.run(changingAt, place)}
          onClose={() => setChangingAt(undefined)}
        />
      )}
    </>
  );
}
