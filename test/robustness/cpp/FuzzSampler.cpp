// Plays the base project with the input as the structure of its first instrument, a sampler.
#include "NumberFuzzing.hpp"

using namespace polyrow;

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  CompiledProject project = getBaseProject();
  auto sampler = std::make_shared<InstrumentSettings>(*project.instruments.front());
  sampler->structure = decodeNumbers(data, size);
  project.instruments.front() = std::move(sampler);
  playProject(std::move(project));
  return 0;
}
