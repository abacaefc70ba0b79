import { createPartParser } from '../notation';

export const FIRST_SLICE_NOTE = 48;

/** Slices of the factory's Night Break. Snares, kick, kick2 and hat last two rows; the rest one. */
const SLICE_INDEXES = {
  kick: 0,
  kick2: 1,
  snare: 2,
  ride: 3,
  ghost: 4,
  ride2: 5,
  ghost2: 6,
  kick3: 7,
  kick4: 8,
  snare2: 9,
  ride3: 10,
  ghost3: 11,
  open: 19,
  ghost4: 20,
  hat: 21,
  snare3: 22,
};

const parseBreak = createPartParser(
  Object.fromEntries(
    Object.entries(SLICE_INDEXES).map(([name, index]) => [name, [FIRST_SLICE_NOTE + index]]),
  ),
);

const STRAIGHT =
  'kick:2@78 kick2:2@68 snare:2@74 ride@70 ghost@7F ride2@70 ghost2@7F kick3@70 kick4@64,CHNC=C0 snare2:2@78 ride3@70 ghost3@7F';
const SHUFFLED =
  'kick:2@78 ride@70,PAN=60 ghost@78,CHNC=C0 snare:2@74 kick3@68 ghost2@7F ride2@70 ghost@78,SSTA=10 open@70 ghost4@78 snare2:2@78 ghost@70,RTRG=02 ghost3@78,CHNC=A0';
const PUSHED =
  'kick:2@78 hat:2@74 snare:2@74 ride@70 snare3:2@60 ghost2@7F kick3@70 ghost@78 snare2:2@78 ride3@70,RSLC=07 ghost3@7F';
const CHOPPED_A =
  'kick:2@7F snare@58,PTCH=85 ghost@7F snare:2@7C kick3@70 snare3:2@70 ghost2@7F,RTRG=02,CHNC=A0 kick3@74 kick4@6C snare2:2@7F ride@70,RSLC=0C ghost3@7F';
const CHOPPED_B =
  'kick@7F ghost@78 kick2:2@70 snare:2@7C open@70,PAN=A8 ghost@7F snare3:2@68,REV=01 kick3@74 ghost2@7F,RSLC=0C snare2@7F snare@60,PTCH=7D snare@60,PTCH=7B ghost@78,RTRG=03';
const STUTTER_FILL =
  'kick:2@7F kick2:2@70 snare:2@7C ghost@7F,RTRG=02 ghost2@7F snare@70,PTCH=82 snare@70,PTCH=84 snare@74,PTCH=85 snare@78,PTCH=87 snare3:2@7F,REV=01 snare@74,RTRG=04,RVOL=50 snare@74,RTRG=08,RVOL=C0';
const STOP = 'kick:2@78 snare@68 snare@6C snare@70,RTRG=02 snare@74,RTRG=02 snare3:2@78,REV=01 -:8';

const ROLLING_BARS = [STRAIGHT, SHUFFLED, STRAIGHT, PUSHED, STRAIGHT, SHUFFLED, PUSHED];

export const BREAK = {
  twoBars: parseBreak(STRAIGHT, SHUFFLED),
  steady: parseBreak(...ROLLING_BARS, SHUFFLED),
  rolling: parseBreak(...ROLLING_BARS, STUTTER_FILL),
  build: parseBreak(...ROLLING_BARS, STOP),
  chopped: parseBreak(
    STRAIGHT,
    CHOPPED_A,
    PUSHED,
    CHOPPED_B,
    CHOPPED_A,
    SHUFFLED,
    CHOPPED_B,
    STUTTER_FILL,
  ),
};
