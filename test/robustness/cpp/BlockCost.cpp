// Usage: block_cost <recording> <frames per block> <blocks per update>
// Plays while the updates arrive, and prints each block's thread CPU time in nanoseconds and peak.
#include <ctime>
#include <iostream>

#include "Recording.hpp"

using namespace polyrow;

namespace {

struct BlockResult {
  int64_t costNs;
  float peak;
};

int64_t getThreadCpuNs() {
  timespec time{};
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &time);
  return int64_t{time.tv_sec} * 1'000'000'000 + time.tv_nsec;
}

}  // namespace

int main(int /*argumentCount*/, char** arguments) {
  StereoBuffer audio(std::stoi(arguments[2]));
  const int blocksPerUpdate = std::stoi(arguments[3]);
  Engine engine(kDriverSampleRate);
  std::vector<BlockResult> results;
  for (const RecordedUpdate& update : readRecording(arguments[1])) {
    // Waiting makes each update arrive in the same block in every run.
    loadUpdate(engine, update);
    if (results.empty()) startLoopingSong(engine);
    for (int index = 0; index < blocksPerUpdate; ++index) {
      const int64_t startNs = getThreadCpuNs();
      audio.renderFrom(engine);
      results.push_back({getThreadCpuNs() - startNs, audio.measurePeak()});
    }
  }
  for (const auto& [costNs, peak] : results) std::cout << costNs << ' ' << peak << '\n';
}
