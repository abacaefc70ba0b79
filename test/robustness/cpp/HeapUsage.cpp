// Usage: heap_usage <recording> <cycle count> <frames per update>
// Plays while the recording's edits repeat. Prints the heap's bytes and the peak after each cycle.
#include <malloc.h>

#include <algorithm>
#include <iostream>

#include "Recording.hpp"

using namespace polyrow;

int main(int /*argumentCount*/, char** arguments) {
  const std::vector<RecordedUpdate> updates = readRecording(arguments[1]);
  StereoBuffer audio(std::stoi(arguments[3]));
  Engine engine(kDriverSampleRate);
  loadUpdate(engine, updates.front());
  startLoopingSong(engine);
  for (int cycleCount = std::stoi(arguments[2]); cycleCount > 0; --cycleCount) {
    float peak = 0;
    for (const RecordedUpdate& update : std::span(updates).subspan(1)) {
      loadUpdate(engine, update);
      audio.renderFrom(engine);
      engine.readStatus();
      peak = std::max(peak, audio.measurePeak());
    }
    const struct mallinfo2 heap = mallinfo2();
    std::cout << heap.uordblks + heap.hblkhd << ' ' << peak << '\n';
  }
}
