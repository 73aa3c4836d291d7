const TOLERANCE_MS = 5_000;

interface ClockReading {
  serverTime: number;
  deviceTime: number;
  roundTripMs: number;
}

/**
 * What to add to the device's clock to get the server's, given one more answer. A difference
 * that the network's delay could explain is ignored: following it would reorder events.
 */
export function nextOffset(offset: number, reading: ClockReading): number {
  const seen = reading.serverTime - reading.deviceTime;
  return Math.abs(seen - offset) > TOLERANCE_MS + reading.roundTripMs ? seen : offset;
}
