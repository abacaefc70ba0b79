import { createPartParser } from '../notation';

// The sub oscillator sounds an octave below these notes. MAC1 opens the filter; MAC2 adds wobble.
const parseBass = createPartParser();

function createRollingBars(root: string, leap: string, ending: string): string {
  return `${root}:6@7F,MAC1=70 .:2,MAC1=98 -:2 ${root}:6@78,MAC1=58 |
    ${root}:5@7F,MAC1=70 - ${leap}:3@70,MAC1=B0 - ${ending}`;
}

function createGrowlingBars(root: string, octave: string, ending: string): string {
  return `${root}:3@7F,MAC1=D0,MAC2=00 ${root}:3@70,MAC1=70 ${octave}:3@74,GLID=08,MAC1=E8 - ${root}:6@7F,MAC1=A0,MAC2=C0 |
    ${root}:2@7F,MAC1=D8,MAC2=00 - ${root}:2@70,MAC1=88 - ${root}:3@78,MAC1=E0,NTBL=04 - ${ending}`;
}

const ROLLING_F = createRollingBars('F2', 'F3', 'Ab2:4@78,MAC1=80 C3:2@70,GLID=08');
const ROLLING_D_FLAT = createRollingBars('Db3', 'Ab2', 'Db3:4@78,MAC1=80 C3:2@70,GLID=08');
const ROLLING_B_FLAT = createRollingBars('Bb2', 'F3', 'Ab2:4@78,MAC1=80 Bb2:2@70,GLID=08');

export const BASS = {
  distant: parseBass(
    'F2:3@50,MAC1=38 F3@40,GLID=06 F2:2@48,GLID=06 -:4 Ab2:2@48 C3:2@44,GLID=0C -:2 | F2:10@48 -:6',
    'Db3:6@50 -:4 Ab2:2@48 Db3:2@44,GLID=0C -:2 | Db3:10@48 -:6',
    'Bb2:6@50 -:4 F2:2@48 Ab2:2@44,GLID=0C -:2 | Bb2:10@48 -:6',
    'C3:6@50 -:4 G2:2@48 C3:2@44,GLID=0C -:2 | Eb3:8@48 Eb2:6@44,GLID=20 -:2',
  ),
  rolling: parseBass(
    ROLLING_F,
    ROLLING_D_FLAT,
    ROLLING_B_FLAT,
    'C3:6@7F,MAC1=70 .:2,MAC1=98 -:2 G2:6@78,MAC1=68',
    'Eb3:6@7F,MAC1=A0 Bb2:3@70,MAC1=C0 - Eb2:5@7F,MAC1=D0 -',
  ),
  bridge: parseBass(
    'Db3:32@58,MAC1=30',
    'Eb3:24@58,GLID=18 Bb2:8@58,GLID=10',
    'C3:32@58,GLID=18',
    'F2:28@60,GLID=30,MAC1=50 -:4',
  ),
  growling: parseBass(
    createGrowlingBars('F2', 'F3', 'Ab2:4@7F,MAC1=B0,MAC2=FF C3:2@74,GLID=08'),
    createGrowlingBars('Db3', 'Ab3', 'Db3:4@7F,MAC1=B0,MAC2=FF C3:2@74,GLID=08'),
    createGrowlingBars('Bb2', 'F3', 'Ab2:4@7F,MAC1=B0,MAC2=FF Bb2:2@74,GLID=08'),
    'C3:3@7F,MAC1=D0,MAC2=00 C3:3@70,MAC1=70 G3:3@74,GLID=08,MAC1=E8 - G2:6@7F,MAC1=A0,MAC2=C0',
    'Eb3:2@7F,MAC1=D8,MAC2=00 - Eb3:2@70 - Eb3@74,RTRG=02 Eb3@74,RTRG=02 Eb3:2@7F,MAC1=FF Eb2:5@7F,GLID=20 -',
  ),
  lifting: parseBass(
    ROLLING_D_FLAT,
    createRollingBars('Eb3', 'Bb2', 'Eb3:4@78,MAC1=80 Db3:2@70,GLID=08'),
    createRollingBars('C3', 'G3', 'Bb2:4@78,MAC1=80 G2:2@70,GLID=08'),
    createRollingBars('F2', 'F3', 'C3:4@78,MAC1=A0 Eb2:2@70,GLID=08'),
  ),
  lastNote: parseBass('F2:40@60,MAC1=40 -:88'),
};
