#pragma once

#include <audioapi/core/BaseAudioContext.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>

using namespace audioapi;

/// Collects the ids of the listeners that the renderer notifies.
class EventLog : public IAudioEventHandlerRegistry {
 public:
  std::deque<uint64_t> listenerIds;

  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }

  void unregisterHandler(AudioEvent, uint64_t) override {}

  bool dispatchEvent(AudioEvent, uint64_t listenerId, AudioEventPayload &&) noexcept override {
    listenerIds.push_back(listenerId);
    return true;
  }

  bool dispatchEventFromAudioThread(
      AudioEvent event,
      uint64_t listenerId,
      AudioEventPayload &&payload) noexcept override {
    return dispatchEvent(event, listenerId, std::move(payload));
  }
};

/// A stereo context whose clock the caller advances, in place of a device driver.
class ManualContext : public BaseAudioContext {
 public:
  ManualContext(float sampleRate, const std::shared_ptr<EventLog> &eventLog)
      : BaseAudioContext(sampleRate, eventLog, RuntimeRegistry{}),
        quantum_(std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 2, sampleRate)) {}

  ~ManualContext() override {
    getGraphManager()->cleanup();
  }

  /// The length of `left` and `right` is a multiple of the render quantum.
  void renderFrames(std::span<float> left, std::span<float> right) {
    for (size_t frame = 0; frame < left.size(); frame += RENDER_QUANTUM_SIZE) {
      destination_->renderAudio(quantum_, RENDER_QUANTUM_SIZE);
      std::ranges::copy(quantum_->getChannel(0)->span(), left.begin() + frame);
      std::ranges::copy(quantum_->getChannel(1)->span(), right.begin() + frame);
    }
  }

 private:
  /// As on a phone, commands wait in the bounded queue until the next quantum.
  bool isDriverRunning() const override {
    return true;
  }

  std::shared_ptr<DSPAudioBuffer> quantum_;
};
