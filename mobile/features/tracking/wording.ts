import { groupDigits } from '@lorrybook/domain/money';
import { formatDay, formatTime, indianDay } from '@lorrybook/domain/time';
import { LONG_STOP_MS, type Progress } from '@lorrybook/domain/tracking/journey';
import { formatSpan } from '@lorrybook/domain/tracking/position';

/** `3:42 pm` today, and `4 Jan, 3:42 pm` before that. */
export function formatRecent(at: string, now: number): string {
  const day = indianDay(at);
  return day === indianDay(now)
    ? formatTime(at)
    : `${formatDay(day, 'D MMM')}, ${formatTime(at)}`;
}

export function stopLabel(place: {
  at: string;
  stillSince: string | null;
}): string | null {
  const stood = place.stillSince
    ? Date.parse(place.at) - Date.parse(place.stillSince)
    : 0;
  return stood >= LONG_STOP_MS ? `Stopped for ${formatSpan(stood)}` : null;
}

export function progressLabel({ destination, kmLeft }: Progress): string {
  return kmLeft === 0
    ? `In or near ${destination}`
    : `About ${groupDigits(String(kmLeft))} km to ${destination}`;
}
