// Usage: non_finite_effect <value>
// Passes three blocks of ones through an effect whose state becomes value in the second block.
// Prints the last sample of each block.
#include <iostream>
#include <string>

#include "mixer/EffectInstance.hpp"

using namespace polyrow;

namespace {

// Like a feedback loop, it keeps a bad value until it is reset.
class LatchingEffect final : public Effect {
 public:
  void setParameter(int /*index*/, float value) override { offset_ = value; }
  void resetState() override { offset_ = 0; }
  int getTailFrames() const override { return 0; }
  void processBlock(StereoBlock& block, const StereoBlock* /*sidechain*/,
                    const BlockContext& /*context*/) override {
    block.right.back() += offset_;
  }

 private:
  float offset_ = 0;
};

}  // namespace

int main(int /*argumentCount*/, char** arguments) {
  EffectInstance instance(std::make_unique<LatchingEffect>(), 1);
  instance.setEnabled(true);
  instance.skipFade();
  for (int index = 0; index < 3; ++index) {
    if (index == 1) instance.getParameters().setStoredValues(std::array{std::stof(arguments[1])});
    Signal signal;
    signal.getWritableBlock().right.fill(1);
    instance.processSignal(signal, nullptr, {});
    std::cout << signal.getBlock().right.back() << '\n';
  }
}
