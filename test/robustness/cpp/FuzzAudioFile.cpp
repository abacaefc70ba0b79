// Reads, converts and repairs the input as a WAV or AIFF file in the working directory. Only a
// CodedError is an acceptable failure.
#include <algorithm>
#include <cmath>
#include <cstdlib>
#include <fstream>

#include "files/AudioConversion.hpp"
#include "files/AudioData.hpp"

using namespace polyrow;

namespace {

constexpr char kInputPath[] = "input";
constexpr double kMaxSeconds = 600;

void checkReading() {
  for (const std::vector<float>& samples : readAudioFile(kInputPath).channels) {
    if (!std::ranges::all_of(samples, [](float value) { return std::isfinite(value); })) {
      std::abort();
    }
  }
}

void checkConversion() {
  const auto result = convertAudioFile(kInputPath, "output.wav", kMaxSeconds, [](double) {});
  const auto& loop = result.metadata.loop;
  if (loop && (loop->startFrame < 0 || loop->endFrame > result.info.frameCount)) std::abort();
}

void checkRepair() { repairWavFile(kInputPath); }

}  // namespace

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  std::ofstream(kInputPath, std::ios::binary)
      .write(reinterpret_cast<const char*>(data), static_cast<std::streamsize>(size));
  for (const auto runCheck : {checkReading, checkConversion, checkRepair}) {
    try {
      runCheck();
    } catch (const CodedError&) {
      continue;
    }
  }
  return 0;
}
