// Usage: stress <recording> <seconds> <seed> <output directory>
// Sends random edits, commands, MIDI input and exports to an engine that plays on another thread.
// Prints the number of audible frames, then the number of actions.
#include <chrono>
#include <future>
#include <iostream>

#include "AudioThread.hpp"
#include "MidiSetup.hpp"
#include "Recording.hpp"
#include "dsp/Random.hpp"
#include "rendering/OfflineRendering.hpp"

using namespace polyrow;

namespace {

constexpr int kExportFrames = 4096;
constexpr int kMidiByteCount = 64;
constexpr int kMaxFramesPerAction = 1000;

template <class Result>
bool isRunning(const std::future<Result>& task) {
  return task.valid() && task.wait_for(std::chrono::seconds(0)) != std::future_status::ready;
}

class StressSession {
 public:
  StressSession(std::vector<RecordedUpdate> updates, uint32_t seed, std::string outputDirectory)
      : updates_(std::move(updates)),
        outputDirectory_(std::move(outputDirectory)),
        random_(seed),
        audioThread_(engine_, seed) {
    loadUpdate(engine_, updates_.front());
    startLoopingSong(engine_);
  }

  ~StressSession() {
    finishCapture();
    if (export_.valid()) export_.get();
  }

  int64_t getAudibleFrameCount() const { return audioThread_.getAudibleFrameCount(); }

  void performRandomAction() {
    // An action that is listed twice is twice as likely.
    static constexpr std::array kActions{
        &StressSession::applyNextEdit,   &StressSession::applyNextEdit,
        &StressSession::applyNextEdit,   &StressSession::waitForLoader,
        &StressSession::playNote,        &StressSession::playNote,
        &StressSession::setCue,          &StressSession::setMonitoring,
        &StressSession::changeTransport, &StressSession::toggleCapture,
        &StressSession::startExport,     &StressSession::receiveMidi};
    (this->*kActions[drawIndex(kActions.size())])();
    engine_.readStatus();
    if (drawIndex(2) == 0) audioThread_.waitForFrames(drawIndex(kMaxFramesPerAction));
  }

 private:
  int drawIndex(size_t count) { return static_cast<int>(random_.drawBits() % count); }
  bool drawFlag() { return drawIndex(2) == 0; }

  template <class Items>
  const auto& drawItem(const Items& items) {
    return items[drawIndex(items.size())];
  }

  int drawTrackKey() { return drawItem(engine_.getProject()->tracks)->key; }
  int drawChannelKey() { return drawFlag() ? drawTrackKey() : drawIndex(kBusCount); }

  // The first update opens the project again.
  void applyNextEdit() {
    updateIndex_ = (updateIndex_ + 1) % updates_.size();
    engine_.applyUpdate(updates_[updateIndex_].createReader());
    if (updateIndex_ == 0) startLoopingSong(engine_);
  }

  void waitForLoader() {
    if (const auto error = waitUntilReady(engine_).error) std::rethrow_exception(error);
  }

  void playNote() {
    const int trackKey = drawTrackKey();
    engine_.startNote({trackKey, drawIndex(kMidiNoteCount), random_.drawUnipolar(), -1});
    engine_.submitCommand(StopNoteCommand{trackKey, drawIndex(kMidiNoteCount)});
  }

  void receiveMidi() {
    MidiHub& hub = *engine_.getMidiHub();
    connectMidiPorts(hub, drawTrackKey());
    std::vector<uint8_t> bytes(kMidiByteCount);
    for (uint8_t& byte : bytes) byte = static_cast<uint8_t>(random_.drawBits());
    std::thread([&] { hub.getRouter().receiveBytes(kInputEndpointId, bytes); }).join();
    if (drawFlag()) hub.sendPanic();
  }

  void setCue() {
    const Song& song = engine_.getProject()->song;
    const std::array cues{Cue{CueKind::kRow, drawIndex(kMaxRowCount), CueBoundary::kRow},
                          Cue{CueKind::kPattern, drawItem(song.patterns)->key, CueBoundary::kBeat},
                          Cue{CueKind::kSection, drawItem(song.arrangement->sections).key}, Cue{}};
    engine_.submitCommand(drawItem(cues));
  }

  void setMonitoring() {
    engine_.submitCommand(ProbeCommand{drawChannelKey()});
    engine_.submitCommand(MetronomeCommand{drawFlag()});
  }

  void changeTransport() {
    if (drawIndex(8) == 0) std::thread([this] { engine_.handleInterruption(); }).join();
    if (drawFlag()) engine_.submitCommand(StopCommand{});
    audioThread_.waitForFrames(drawIndex(kMaxFramesPerAction));
    engine_.startPlayback({.startRow = drawIndex(16), .randomSeed = random_.drawBits()});
  }

  void toggleCapture() {
    if (capture_.valid()) return finishCapture();
    capture_ =
        std::async(std::launch::async, [capture = engine_.startCapture(drawChannelKey(), false),
                                        path = outputDirectory_ + "/capture.wav"] {
          return capture->writeFile(path, kDriverSampleRate);
        });
  }

  void finishCapture() {
    engine_.stopCapture();
    if (capture_.valid()) capture_.get();
  }

  void startExport() {
    if (isRunning(export_)) return;
    if (export_.valid()) export_.get();
    RenderJob job;
    job.files = {{kMasterKey, outputDirectory_ + "/mix.wav"},
                 {drawTrackKey(), outputDirectory_ + "/stem.wav"}};
    job.threadCount = 1 + drawIndex(3);
    selectSong(job, engine_.getProject());
    job.frameCount = std::min<int64_t>(job.frameCount, kExportFrames);
    export_ = std::async(std::launch::async, [job] {
      const std::atomic<bool> isCancelled = false;
      return runRenderJob(job, isCancelled, [](double /*fraction*/) {});
    });
  }

  std::vector<RecordedUpdate> updates_;
  size_t updateIndex_ = 0;
  std::string outputDirectory_;
  RandomGenerator random_;
  Engine engine_{kDriverSampleRate};
  AudioThread audioThread_;
  std::future<RenderResult> capture_;
  std::future<RenderResult> export_;
};

}  // namespace

int main(int /*argumentCount*/, char** arguments) {
  StressSession session(readRecording(arguments[1]), std::stoul(arguments[3]), arguments[4]);
  const auto endTime =
      std::chrono::steady_clock::now() + std::chrono::seconds(std::stoi(arguments[2]));
  int actionCount = 0;
  for (; std::chrono::steady_clock::now() < endTime; ++actionCount) session.performRandomAction();
  std::cout << session.getAudibleFrameCount() << ' ' << actionCount << '\n';
}
