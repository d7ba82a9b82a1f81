import type { Batter } from '../engine/plays';
import type { Profile } from './profile';

/** The share of singles that move runners two bases rather than one. */
const LONG_SINGLES = 0.6;
/** The share of outs in play that move runners up a base. */
const PRODUCTIVE_OUTS = 0.3;

/**
 * `looseBall` is the chance that everyone takes another base after a batter who never steals reaches.
 * Use only +, −, × and ÷, which give the same bits on every device: `statsHash` depends on that.
 */
export function playsOf(profile: Profile, looseBall: number): Batter {
  const { walk, single, double, triple, homeRun, error, strikeout, inPlayOut, steals, caught } = profile;
  const extraBase = (looseBall + steals) / (1 + steals);
  const goes = (1 - caught) * extraBase;
  const stays = (1 - caught) * (1 - extraBase);
  const long = single * LONG_SINGLES;
  const short = single - long + error;
  return {
    walk: walk * stays,
    walkAndBase: walk * goes,
    shortSingle: short * stays,
    single: long * stays,
    singleAndBase: long * goes,
    double: double * stays + short * goes,
    triple: triple * stays + double * goes,
    homeRun: homeRun + triple * goes,
    // A batter caught stealing is out, but his hit has moved the runners first.
    productiveOut: inPlayOut * PRODUCTIVE_OUTS + caught * (single + error + double + triple),
    out: strikeout + inPlayOut * (1 - PRODUCTIVE_OUTS) + caught * walk,
  };
}
