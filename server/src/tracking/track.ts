import { metresBetween, type Point } from '@lorrybook/domain/tracking/distance';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { nearestTown } from '../towns/towns';
import { type Circumstances, couldTravel, faultOf } from './fix-checks';

/** Inside this circle, widened by a fix's own error, a truck has halted, and its fixes only wander. */
const HALTED_WITHIN_M = 500;
const PASSES_WITHIN_M = 6_000;
/** This many fixes that agree with each other overturn any track that they contradict. */
const FULL_SUPPORT = 3;

/** A run of fixes that agree: its newest, and how many there have been. */
interface Run {
  last: Fix;
  support: number;
}

/** All that is remembered of a trip's fixes, so that judging one never reads its history. */
export interface Track extends Run {
  /** Where and when the truck came to its present spot. */
  spot: Point & { at: number };
  city: string | null;
  /** The last town that was recorded as passed. */
  passed: string | null;
  /** Fixes that the track cannot have reached, in case it is the track that is wrong. */
  rival?: Run;
}

export interface TownPass {
  at: number;
  city: string;
  stateCode: string;
}

export interface Judgement {
  track: Track | null;
  moved: boolean;
  trusted: Set<Fix>;
  passes: TownPass[];
  /** The time of a lone fix that turned out to be wrong, whose town was never passed. */
  withdrawnAt: number | null;
}

function accept(judgement: Judgement, fix: Fix): void {
  const { track } = judgement;
  const { lat, lng, accuracyM, at } = fix;
  const next: Track = {
    last: { lat, lng, accuracyM, at },
    support: Math.min(FULL_SUPPORT, (track?.support ?? 0) + 1),
    spot: track?.spot ?? { lat, lng, at },
    city: track?.city ?? null,
    passed: track?.passed ?? null,
  };
  if (!track || metresBetween(track.spot, fix) > HALTED_WITHIN_M + accuracyM) {
    const town = nearestTown(fix);
    next.spot = { lat, lng, at };
    next.city = town?.name ?? null;
    const isIn =
      town && metresBetween(town, fix) <= Math.max(PASSES_WITHIN_M, town.reachM);
    if (isIn && town.name !== next.passed) {
      next.passed = town.name;
      judgement.passes.push({ at, city: town.name, stateCode: town.stateCode });
    }
  }
  judgement.track = next;
  judgement.moved = true;
  judgement.trusted.add(fix);
}

/** One wild fix is noise. Several that agree mean that the track itself began wrong. */
function doubt(judgement: Judgement, track: Track, fix: Fix): void {
  const { rival } = track;
  if (rival && fix.at <= rival.last.at) return;
  const support = rival && couldTravel(rival.last, fix) ? rival.support + 1 : 1;
  if (support <= track.support && support < FULL_SUPPORT) {
    const { lat, lng, accuracyM, at } = fix;
    judgement.track = { ...track, rival: { last: { lat, lng, accuracyM, at }, support } };
    return;
  }
  if (track.support === 1) {
    judgement.withdrawnAt = track.last.at;
    judgement.passes = judgement.passes.filter(({ at }) => at !== track.last.at);
  }
  judgement.track = { ...track, support };
  accept(judgement, fix);
}

type Known = Omit<Circumstances, 'last'>;

function walk(track: Track | null, fixes: Fix[], known: Known, late: Fix[]): Judgement {
  const judgement: Judgement = {
    track,
    moved: false,
    trusted: new Set(),
    passes: [],
    withdrawnAt: null,
  };
  const { now, startedAt, endedAt, seenAt, hadTripAt } = known;
  const circumstances = { now, startedAt, endedAt, seenAt, hadTripAt, last: track?.last };
  for (const fix of fixes) {
    const fault = faultOf(fix, circumstances);
    if (fault === 'late') late.push(fix);
    else if (fault === 'jump' && judgement.track) doubt(judgement, judgement.track, fix);
    else if (!fault) accept(judgement, fix);
    circumstances.last = judgement.track?.last;
    if (judgement.moved) circumstances.seenAt = circumstances.last?.at ?? null;
  }
  return judgement;
}

/** Takes a trip's track through an upload's fixes, in the order in which they were taken. */
export function judgeFixes(track: Track | null, fixes: Fix[], known: Known): Judgement {
  const late: Fix[] = [];
  const judgement = walk(
    track,
    fixes.toSorted((a, b) => a.at - b.at),
    known,
    late
  );
  if (late.length === 0) return judgement;
  // Late fixes move nothing, but they still tell where the truck had been.
  const last = judgement.track?.last;
  const credible = late.filter((fix) => !last || couldTravel(fix, last));
  const past = walk(null, credible, { ...known, seenAt: null }, []);
  for (const fix of past.trusted) judgement.trusted.add(fix);
  judgement.passes.push(...past.passes);
  return judgement;
}
