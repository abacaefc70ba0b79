// Applies the input to the base project as an update of its song, tables and clips, and plays it.
// Without strings, an update cannot name a file or a processor.
#include <stdexcept>

#include "NumberFuzzing.hpp"
#include "engine/UpdateDecoder.hpp"

using namespace polyrow;

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  const std::vector<double> values = decodeNumbers(data, size);
  CompiledProject project;
  try {
    project = decodeUpdate(getBaseProject(), {values, {}});
  } catch (const std::invalid_argument&) {
    return 0;
  }
  playProject(std::move(project));
  return 0;
}
