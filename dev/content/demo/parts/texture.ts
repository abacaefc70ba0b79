import { createPartParser } from '../notation';

// The track's own instrument is the choir; steps name the rain and the riser.
const parseTexture = createPartParser();

const RAIN = 'C4@68,instrument=rain,duration=127';

export const TEXTURE = {
  rain: parseTexture(
    `${RAIN} .:3 C5:4@48,SSTA=40,duration=3 F4:24@50,PAN=50,duration=16`,
    '.:8 Ab4:24@50,PAN=B0,duration=16',
    '.:8 F4:24@50,PAN=50,duration=16',
    '.:8 G4:24@50,PAN=B0,duration=20',
  ),
  choir: parseTexture(
    `${RAIN} F4+C5:31@58`,
    'G4+Bb4:32@58',
    'G4+Eb5:32@5C',
    'Ab4+C5:32@58,duration=30',
  ),
  riser: parseTexture('C4:32@58,instrument=rain,duration=64', 'F3:88@7F,instrument=riser -:8'),
  voiceChops: parseTexture(
    'C5:3@7F,SSTA=60,CUT=20 C5:3@68,SSTA=90,CUT=10,PAN=40 F4:6@78,SSTA=40,CUT=40,PAN=C0 Eb5:2@70,SSTA=80,CUT=18,CHNC=90 Bb4:6@70,SSTA=A0,CUT=30,CHNC=C0',
  ),
  sweep: parseTexture(
    'F3:32@7F,instrument=downsweep,duration=30',
    'F4+C5:32@50',
    'F4+Bb4:32@50',
    'G4+Bb4:32@50,duration=30',
  ),
  lastRain: parseTexture('C4@68,instrument=rain,duration=104 F4+C5:127@50,duration=72'),
};
