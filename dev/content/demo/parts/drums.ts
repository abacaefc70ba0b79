import { FIRST_KIT_NOTE } from '@polyrow/project';

import { KIT_ROLES } from '../../factory/recipes';
import { createPartParser } from '../notation';

const parseDrums = createPartParser({
  ...Object.fromEntries(KIT_ROLES.map((role, index) => [role, [FIRST_KIT_NOTE + index]])),
  hat: [FIRST_KIT_NOTE + KIT_ROLES.indexOf('closedHat')],
  block: [FIRST_KIT_NOTE + KIT_ROLES.indexOf('percussion')],
});

const TICKING_A =
  'kick:2@50 hat:2@48 rim:2@68 hat@44 shaker@40,CHNC=A0 hat:2@50,PAN=60 shaker@54 block@44,CHNC=80 rim:2@68 hat@48 hat@34,RTRG=02';
const TICKING_B =
  'hat:2@54 shaker:2@50,PAN=A8 rim:2@68 hat:2@44 shaker@54 hat@38,CHNC=80 kick:2@44 rim:2@68 openHat:2@44';

// The two-step beat: kicks on rows 0 and 10, snares on 4 and 12. The bass plays on the same rows.
const AFTER_DOWNBEAT =
  'hat:2@60 snare:2@7C hat@5C shaker@48,CHNC=B0 hat:2@68 kick:2@78 snare:2@7F hat@60 snare@30,CHNC=80';
const TWO_STEP_A = `kick+hat:2@7F ${AFTER_DOWNBEAT}`;
const TWO_STEP_CRASH = `kick+crash:2@7F ${AFTER_DOWNBEAT}`;
const TWO_STEP_B =
  'kick+hat:2@7F hat@60 shaker@48,PAN=B0 snare:2@7C kick:2@68 hat@68 snare@34,CHNC=A0 kick:2@78 snare:2@7F openHat:2@58';

const DRIVING_AFTER_DOWNBEAT =
  'hat@68 shaker@50 snare+clap:2@78 ride@60 hat@48,CHNC=C0 hat@68 shaker@50,PAN=50 kick+ride:2@78 snare+clap:2@7A ride@60 hat@48,RTRG=02,CHNC=A0';
const DRIVING_A = `kick+ride:2@7F ${DRIVING_AFTER_DOWNBEAT}`;
const DRIVING_CRASH = `kick+crash:2@7F ${DRIVING_AFTER_DOWNBEAT}`;
const DRIVING_B =
  'kick+ride:2@7F hat@68 block@58,CHNC=A0 snare+clap:2@78 kick@6C snare@38 ride@60 hat@50 kick:2@78 snare+clap:2@7A openHat@60 rim@58,CHNC=80';

const HALF_TIME_A =
  'kick:4@68 hat:2@48 hat:2@38,CHNC=C0 clap+rim:4@6C hat:2@48 shaker@44 shaker@34,CHNC=80';
const HALF_TIME_B = 'hat:4@48 hat:2@40 kick:2@58 clap+rim:4@6C hat:2@48 hat:2@40,RTRG=03,CHNC=A0';

const SNARE_FILL =
  'kick+hat:2@7F hat:2@60 snare:2@7C kick@68 snare@48 snare:2@70 kick:2@78 snare@7F snare@50 snare@64,RTRG=02 snare@74,RTRG=03,RVOL=B0';
const TOM_FILL =
  'kick+hat:2@7F hat:2@60 snare:2@7C snare@48 snare@58 highTom@7F,PAN=A8 highTom@68,PAN=A8 snare@74 lowTom@7F,PAN=58 lowTom@70,PAN=58 kick@70 snare+clap:2@7F';

const createQuarterRoll = (velocity: string) => `kick+snare:2@${velocity} hat:2@58 `.repeat(4);
// The reversed crash lasts 22 rows, so it peaks on the first row of the drop.
const FINAL_ROLL = [
  'snare@50 snare@44 snare@54 snare@48 snare@58 snare@4C snare@5C snare@50 snare@60 snare@54 crash@7F,REV=01 snare@58 snare@64 snare@5C snare@68 snare@60',
  'snare@60,RTRG=02 snare@62,RTRG=02 snare@64,RTRG=02 snare@66,RTRG=02 snare@68,RTRG=03 snare@6A,RTRG=03 snare@6C,RTRG=04 snare@70,RTRG=06,RVOL=A0 .:4 snare+clap:2@7F lowTom:2@78',
];

const repeatThrice = (...bars: string[]) => [...bars, ...bars, ...bars];

export const DRUMS = {
  ticking: parseDrums(TICKING_A, TICKING_B),
  halfTime: parseDrums(HALF_TIME_A, HALF_TIME_B),
  build: parseDrums(
    'kick+crash:4@64 clap:2@60 hat:2@50 hat:2@58 kick:2@5C clap:2@60 hat:2@50',
    'kick:2@64 hat:2@50 clap:2@64 hat:2@50 hat:2@58 kick:2@5C clap:2@64 openHat:2@50',
    createQuarterRoll('48'),
    createQuarterRoll('50'),
    'kick+snare:2@58 snare:2@44 '.repeat(4),
    'kick+snare:2@60 snare:2@50 '.repeat(4),
    ...FINAL_ROLL,
  ),
  drop: parseDrums(TWO_STEP_CRASH, ...repeatThrice(TWO_STEP_B, TWO_STEP_A), SNARE_FILL),
  dropWithToms: parseDrums(TWO_STEP_CRASH, ...repeatThrice(TWO_STEP_B, TWO_STEP_A), TOM_FILL),
  driving: parseDrums(DRIVING_CRASH, ...repeatThrice(DRIVING_B, DRIVING_A), SNARE_FILL),
  drivingWithToms: parseDrums(DRIVING_CRASH, ...repeatThrice(DRIVING_B, DRIVING_A), TOM_FILL),
  outro: parseDrums(
    'kick+crash:8@78 clap+rim:4@6C hat:2@48 shaker:2@44',
    HALF_TIME_B,
    HALF_TIME_A,
    HALF_TIME_B,
    TICKING_A,
    TICKING_B,
    TICKING_A,
    TICKING_B,
  ),
  lastCrash: parseDrums('kick+crash:128@68'),
};
