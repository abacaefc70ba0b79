// Receives the input as MIDI 1.0 bytes and as Universal MIDI Packets, and plays it on the first
// track of the file "recording" in the working directory.
#include <algorithm>

#include "MidiSetup.hpp"
#include "Recording.hpp"

using namespace polyrow;

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  static const RecordedUpdate update = readRecording("recording").front();
  Engine engine(kMinSampleRate);
  loadUpdate(engine, update);
  MidiHub& hub = *engine.getMidiHub();
  connectMidiPorts(hub, engine.getProject()->tracks.front()->key);

  std::vector<uint32_t> words(size / sizeof(uint32_t));
  std::copy_n(data, words.size() * sizeof(uint32_t), reinterpret_cast<uint8_t*>(words.data()));
  StereoBuffer audio(4 * kBlockFrames);
  hub.getRouter().receiveBytes(kInputEndpointId, {data, size});
  audio.renderFrom(engine);
  audio.measurePeak();
  hub.getRouter().receiveUniversalPackets(kInputEndpointId, words);
  audio.renderFrom(engine);
  audio.measurePeak();
  return 0;
}
