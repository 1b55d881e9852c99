import Big from 'big.js';
import {toMajor} from '../money';
import type {Tier} from './tiers';

// Every function here expects `tiers` sorted by ascending `minPoints`.

export const findTier = (tiers: readonly Tier[], points: number) =>
  tiers.filter(tier => tier.minPoints <= points).at(-1);

export const findNextTier = (tiers: readonly Tier[], points: number) =>
  tiers.find(tier => tier.minPoints > points);

/** A customer below every threshold earns at the lowest tier's rate. */
export const getPointsRate = (tiers: readonly Tier[], points: number): number =>
  (findTier(tiers, points) ?? tiers[0])?.pointsPerUnit ?? 0;

export const calculatePointsEarned = (
  totalMinor: number,
  currency: string,
  pointsPerUnit: number,
): number =>
  Big(toMajor(totalMinor, currency))
    .times(pointsPerUnit)
    .round(0, Big.roundDown)
    .toNumber();
