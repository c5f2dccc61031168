// The operations of the library's JSI host objects that the phone output uses. Nodes and
// parameters are identified by their index. There is one context at a time.
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/effects/WaveShaperNode.h>
#include <audioapi/core/sources/AudioBufferQueueSourceNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/types/NodeOptions.h>

#include "ManualContext.h"
#include "bindFunction.h"

namespace {

using Samples = std::span<float>;

auto eventLog = std::make_shared<EventLog>();
std::shared_ptr<ManualContext> context;
std::vector<std::shared_ptr<AudioNode>> nodes;
std::vector<std::shared_ptr<AudioParam>> params;

template <typename Item>
size_t appendItem(std::vector<Item> &items, std::type_identity_t<Item> item) {
  items.push_back(std::move(item));
  return items.size() - 1;
}

template <typename Node>
std::shared_ptr<Node> getNode(size_t nodeId) {
  auto node = std::dynamic_pointer_cast<Node>(nodes.at(nodeId));
  if (!node) throw std::invalid_argument("nodeId " + std::to_string(nodeId) + " has another type");
  return node;
}

/// Queues a method call for the audio thread. The library drops it if its queue is full.
template <typename Target, typename Method, typename... Arguments>
void scheduleCall(std::shared_ptr<Target> target, Method method, Arguments... arguments) {
  auto call = std::make_shared<std::function<void()>>(std::bind(method, target, arguments...));
  if (!context->scheduleAudioEvent([call](BaseAudioContext &) { (*call)(); })) {
    throw std::overflow_error("The renderer's command queue is full");
  }
}

/// `samples` holds the channels one after the other.
std::shared_ptr<AudioBuffer> createBuffer(Samples samples, int channelCount) {
  const size_t frameCount = samples.size() / channelCount;
  auto buffer = std::make_shared<AudioBuffer>(frameCount, channelCount, context->getSampleRate());
  for (int channel = 0; channel < channelCount; channel++) {
    buffer->getChannel(channel)->copy(samples.data(), channel * frameCount, 0, frameCount);
  }
  return buffer;
}

// Context

/// Returns the id of the destination.
size_t createContext(float sampleRate) {
  if (context) context->getGraphManager()->cleanup();
  nodes.clear();
  params.clear();
  eventLog->listenerIds.clear();
  context = std::make_shared<ManualContext>(sampleRate, eventLog);
  context->initialize();
  return appendItem(nodes, context->getDestination());
}

double getCurrentTime() {
  return context->getCurrentTime();
}

void renderFrames(Samples left, Samples right) {
  context->renderFrames(left, right);
}

/// Returns the listener id of the oldest undelivered event, or 0.
uint64_t takeEvent() {
  if (eventLog->listenerIds.empty()) return 0;
  const uint64_t listenerId = eventLog->listenerIds.front();
  eventLog->listenerIds.pop_front();
  return listenerId;
}

/// The number of sources that the library could not free, because they have not finished.
size_t countActiveSources() {
  return std::ranges::count_if(nodes, [](const auto &node) {
    auto source = std::dynamic_pointer_cast<AudioScheduledSourceNode>(node);
    return source && !source->isUnscheduled() && !source->isFinished();
  });
}

// Nodes

void connectNode(size_t nodeId, size_t destinationId) {
  nodes.at(nodeId)->connect(nodes.at(destinationId));
}

void disconnectNode(size_t nodeId) {
  nodes.at(nodeId)->disconnect();
}

size_t createGain() {
  return appendItem(nodes, context->createGain(GainOptions{}));
}

size_t createWaveShaper() {
  return appendItem(nodes, context->createWaveShaper(WaveShaperOptions{}));
}

void setCurve(size_t nodeId, Samples curve) {
  auto copy = std::make_shared<AudioArray>(curve.data(), curve.size());
  scheduleCall(getNode<WaveShaperNode>(nodeId), &WaveShaperNode::setCurve, copy);
}

// Sources

size_t createBufferSource() {
  AudioBufferSourceOptions options{BaseAudioBufferSourceOptions{}};
  return appendItem(nodes, context->createBufferSource(options));
}

void setBuffer(size_t nodeId, Samples samples, int channelCount) {
  scheduleCall(
      getNode<AudioBufferSourceNode>(nodeId),
      &AudioBufferSourceNode::setBuffer,
      createBuffer(samples, channelCount),
      std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, channelCount, context->getSampleRate()));
}

void setLoop(size_t nodeId, bool isLooping) {
  scheduleCall(getNode<AudioBufferSourceNode>(nodeId), &AudioBufferSourceNode::setLoop, isLooping);
}

void setPositionInterval(size_t nodeId, int intervalMs) {
  getNode<AudioBufferBaseSourceNode>(nodeId)->setOnPositionChangedInterval(intervalMs);
}

void setPositionListener(size_t nodeId, uint64_t listenerId) {
  getNode<AudioBufferBaseSourceNode>(nodeId)->assignOnPositionChangedCallbackId(listenerId);
}

void startBufferSource(size_t nodeId, double time, double offset) {
  auto start = [=](std::shared_ptr<AudioBufferSourceNode> node) { node->start(time, offset, -1); };
  scheduleCall(getNode<AudioBufferSourceNode>(nodeId), start);
}

void stopSource(size_t nodeId, double time) {
  scheduleCall(getNode<AudioScheduledSourceNode>(nodeId), &AudioScheduledSourceNode::stop, time);
}

using Queue = AudioBufferQueueSourceNode;

size_t createQueue() {
  return appendItem(nodes, context->createBufferQueueSource(BaseAudioBufferSourceOptions{}));
}

/// The first buffer sets `queueChannelCount`. Later ones are mixed to it.
void enqueueBuffer(size_t nodeId, Samples samples, int channelCount, int queueChannelCount) {
  auto buffer = createBuffer(samples, channelCount);
  auto copy =
      std::make_shared<AudioBuffer>(buffer->getSize(), queueChannelCount, buffer->getSampleRate());
  copy->sum(*buffer);
  scheduleCall(getNode<Queue>(nodeId), [=](std::shared_ptr<Queue> queue) {
    queue->setChannelCount(queueChannelCount);
    queue->enqueueBuffer(copy, 0, nullptr);
  });
}

void clearBuffers(size_t nodeId) {
  scheduleCall(getNode<Queue>(nodeId), &Queue::clearBuffers);
}

void startQueue(size_t nodeId, double time, double offset) {
  auto start = [=](std::shared_ptr<Queue> queue) { queue->start(time, offset); };
  scheduleCall(getNode<Queue>(nodeId), start);
}

// Parameters

size_t getGainParam(size_t nodeId) {
  return appendItem(params, getNode<GainNode>(nodeId)->getGainParam());
}

size_t getPlaybackRateParam(size_t nodeId) {
  return appendItem(params, getNode<AudioBufferBaseSourceNode>(nodeId)->getPlaybackRateParam());
}

size_t getDetuneParam(size_t nodeId) {
  return appendItem(params, getNode<AudioBufferBaseSourceNode>(nodeId)->getDetuneParam());
}

float getValue(size_t paramId) {
  return params.at(paramId)->getValue();
}

void setValue(size_t paramId, float value) {
  scheduleCall(params.at(paramId), &AudioParam::setValue, value);
}

void setValueAtTime(size_t paramId, float value, double time) {
  scheduleCall(params.at(paramId), &AudioParam::setValueAtTime, value, time);
}

void linearRampToValueAtTime(size_t paramId, float value, double time) {
  scheduleCall(params.at(paramId), &AudioParam::linearRampToValueAtTime, value, time);
}

} // namespace

NAPI_MODULE_INIT() {
  BIND_FUNCTION(createContext);
  BIND_FUNCTION(getCurrentTime);
  BIND_FUNCTION(renderFrames);
  BIND_FUNCTION(takeEvent);
  BIND_FUNCTION(countActiveSources);
  BIND_FUNCTION(connectNode);
  BIND_FUNCTION(disconnectNode);
  BIND_FUNCTION(createGain);
  BIND_FUNCTION(createWaveShaper);
  BIND_FUNCTION(setCurve);
  BIND_FUNCTION(createBufferSource);
  BIND_FUNCTION(setBuffer);
  BIND_FUNCTION(setLoop);
  BIND_FUNCTION(setPositionInterval);
  BIND_FUNCTION(setPositionListener);
  BIND_FUNCTION(startBufferSource);
  BIND_FUNCTION(stopSource);
  BIND_FUNCTION(createQueue);
  BIND_FUNCTION(enqueueBuffer);
  BIND_FUNCTION(clearBuffers);
  BIND_FUNCTION(startQueue);
  BIND_FUNCTION(getGainParam);
  BIND_FUNCTION(getPlaybackRateParam);
  BIND_FUNCTION(getDetuneParam);
  BIND_FUNCTION(getValue);
  BIND_FUNCTION(setValue);
  BIND_FUNCTION(setValueAtTime);
  BIND_FUNCTION(linearRampToValueAtTime);
  return exports;
}
