// Exports a minute of audio and prints the outcome. A test runs it under a file size limit, which
// fails writes as a full disk does.
import { buildProject, buildStep, buildSynth } from './engine-projects';
import { MIX_PATH, runWithEngine } from './engine-rendering';

const tracks = [{ instrument: buildSynth(), steps: [buildStep(0)] }];

void runWithEngine(buildProject({ tracks, repeats: 30 }), async (engine) => {
  const result = await engine.exportFiles();
  const fileFrameCount = engine.readAudio(MIX_PATH).left.length;
  process.stdout.write(JSON.stringify({ result, fileFrameCount }));
});
