import { createPartParser } from '../notation';

const parseMelody = createPartParser();

// The motif rises through three notes in a 3 + 3 rhythm, leaps, and sighs back down.
const MOTIF =
  'C5:3@68 Eb5:3@60 F5:6@70,GLID=06 Ab5:4@74,NTBL=01 | G5:6@6C Eb5:2@58 F5:6@68,GLID=08 -:2';
const MOTIF_OPENED =
  'C5:3@68 Eb5:3@60 F5:6@70,GLID=06 Ab5:4@70 | Bb5:6@78,GLID=0C Ab5:2@60 Eb5:6@64 -:2';
const MOTIF_RAISED = 'Db5:3@68 F5:3@64 Ab5:6@74,GLID=06 C6:4@78,NTBL=01';
const HALF_CADENCE = 'G5:6@70,NTBL=01 F5:2@5C Eb5:4@64 C5:4@60 | Bb4:6@64 C5:6@68,GLID=10 -:4';
const CLIMAX = `${MOTIF_RAISED} | Db6:6@7C,GLID=08 C6:2@68 Ab5:4@6C Bb5:2@68 C6:2@70 |
  Eb6:6@7F,GLID=0A C6:6@70 Bb5:4@70,NTBL=01 | G5:6@6C Eb5:2@60 F5:7@70,GLID=0C -`;

// The second drop fills the motif's long notes with runs.
const MOTIF_ORNAMENTED =
  'C5:2@6C C5@50,RTRG=02 Eb5:3@64 F5:4@74,GLID=06 G5@60 Ab5@64 C6:4@78,NTBL=01 | Bb5:2@70 Ab5:2@64 G5:2@6C Eb5:2@5C F5:6@70,GLID=08 -:2';
const MOTIF_OPENED_ORNAMENTED =
  'C5:2@6C C5@50,RTRG=02 Eb5:3@64 F5:4@74,GLID=06 Eb5@5C F5@64 Ab5:4@74 | Bb5:3@78,GLID=0A C6:3@74 Ab5:2@64 Eb5:4@68 F5:3@64,GLID=08 -';

export const LEAD = {
  hint: parseMelody(
    'C5:3@48 Eb5:3@44 F5:8@4C,GLID=0C -:2 | .:48',
    'Db5:3@48 F5:3@44 Ab5:8@4C,GLID=0C -:2 | .:48',
  ),
  distant: parseMelody(
    MOTIF,
    MOTIF_OPENED,
    `${MOTIF_RAISED} | Bb5:12@68,GLID=0C -:4`,
    HALF_CADENCE,
  ),
  build: parseMelody(
    'C5:3@58 Eb5:3@54 F5:6@60,GLID=06 -:20',
    'C5:3@5C Eb5:3@58 F5:6@64,GLID=06 -:20',
    'Db5:3@60 F5:3@5C Ab5:6@68,GLID=06 -:4 | Db5:3@64 F5:3@60 Ab5:6@6C,GLID=06 -:4',
    'Eb5:3@68 G5:3@68 Bb5:2@70 '.repeat(2),
    'Bb5:2@70 C6:6@78,GLID=28 -:8',
  ),
  calls: parseMelody(
    '-:48 | .:6 C5:2@58 Eb5:2@5C F5:4@68,GLID=08 -:2',
    '.:48 | .:6 Bb5:2@60,NTBL=01 G5:2@5C F5:4@68,GLID=08 -:2',
  ),
  theme: parseMelody(
    MOTIF,
    MOTIF_OPENED,
    `${MOTIF_RAISED} | Bb5:6@70 Ab5:2@60 F5:6@68,GLID=08 -:2`,
    HALF_CADENCE,
  ),
  answer: parseMelody(MOTIF, MOTIF_OPENED, CLIMAX),
  // The motif upside down, at half its speed.
  bridge: parseMelody(
    'C6:6@6C Ab5:6@64 F5:10@68,GLID=0C -:2 Ab5:4@60 C6:4@68',
    'Bb5:6@70,NTBL=01 G5:6@64 Eb5:10@68,GLID=0C -:2 F5:4@60 G5:4@68',
    'Bb5:6@70 C6:6@70,GLID=08 Eb6:10@78,GLID=10 C6:2@60 Bb5:4@68 G5:4@64',
    'Ab5:6@6C,NTBL=01 G5:6@64 F5:14@68,GLID=10 -:6',
  ),
  ornamented: parseMelody(
    MOTIF_ORNAMENTED,
    MOTIF_OPENED_ORNAMENTED,
    `${MOTIF_RAISED} | Bb5:2@70 C6@60 Bb5@60 Ab5:2@68 F5:2@60 Ab5:6@70,GLID=08 -:2`,
    'G5:6@70,NTBL=01 F5:2@5C Eb5:4@64 C5:4@60 | Eb5:3@68 F5:3@68 G5:4@70 Bb5:6@74,GLID=0C',
  ),
  finale: parseMelody(MOTIF_ORNAMENTED, MOTIF_OPENED_ORNAMENTED, CLIMAX),
  farewell: parseMelody('-:32', 'C5:6@54 Eb5:6@50 F5:16@54,GLID=18 -:68'),
};

// These lengths do not divide a bar, so the bells drift against the beat. Their notes suit every chord.
export const BELLS = {
  fourteenRows: parseMelody(
    'C6:3@68 F6:3@54,PAN=40 Eb6:2@50,CHNC=C0 Bb5:3@58,PAN=C0 F6:3@48,NTBL=02,CHNC=90',
  ),
  nineRows: parseMelody('C6:2@68 Bb6@50,PAN=30 Eb6:2@58,CHNC=A0 F6:2@60,PAN=D0 C7:2@48,CHNC=80'),
  twentyTwoRows: parseMelody('F6:6@60,PAN=50 C6:4@54 Eb6:6@58,PAN=B0,CHNC=D0 Bb5:6@50,NTBL=02'),
  lastNotes: parseMelody(
    'C6:6@60 F6:6@54,PAN=40 Eb6:12@50,PAN=C0 C6:16@48 G6:16@40,PAN=50 F6:72@40,PAN=B0',
  ),
};
