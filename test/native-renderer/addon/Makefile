# Builds the unmodified graph renderer of react-native-audio-api as a Node addon.
# Needs g++ and make on Linux.

PROJECT_DIRECTORY := $(abspath ../../..)
BUILD_DIRECTORY := $(PROJECT_DIRECTORY)/build/native-renderer
PACKAGE_DIRECTORY := $(PROJECT_DIRECTORY)/node_modules
LIBRARY_DIRECTORY := $(PACKAGE_DIRECTORY)/react-native-audio-api/common/cpp
SOURCE_DIRECTORY := $(LIBRARY_DIRECTORY)/audioapi
REACT_DIRECTORY := $(PACKAGE_DIRECTORY)/react-native/ReactCommon
NODE_INCLUDE_DIRECTORY := $(shell node -p "path.resolve(process.execPath, '../../include/node')")

DEFINES := -DNDEBUG -DRN_AUDIO_API_TEST=1 -DRN_AUDIO_API_FFMPEG_DISABLED=1 \
  -DRN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1 -DMA_NO_LIBOPUS=1 -DMA_NO_LIBVORBIS=1
INCLUDES := -Iinclude -I$(LIBRARY_DIRECTORY) -I$(REACT_DIRECTORY) -I$(REACT_DIRECTORY)/jsi \
  -I$(REACT_DIRECTORY)/callinvoker
CFLAGS := -O1 -fPIC -w -ffunction-sections $(INCLUDES)
CXXFLAGS := -std=c++20 $(CFLAGS) $(DEFINES)

# These sources need a device driver or the worklet runtime.
EXCLUDED_SOURCES := %/AudioContext.cpp %/StreamerNode.cpp %/AudioRecorder.cpp \
  %/ActiveRecorderHandle.cpp %/AudioRecorderCallback.cpp %/AudioFileWriter.cpp \
  %/RotatingFileWriter.cpp %/AudioFileProperties.cpp %/WorkletNode.cpp \
  %/WorkletProcessingNode.cpp %/WorkletSourceNode.cpp
GRAPH_SOURCES := $(shell find $(addprefix $(SOURCE_DIRECTORY)/,core dsp utils) -name '*.cpp')
SOURCES := $(filter-out $(EXCLUDED_SOURCES),$(GRAPH_SOURCES)) \
  $(SOURCE_DIRECTORY)/libs/miniaudio/MiniAudioDecoding.cpp \
  $(SOURCE_DIRECTORY)/libs/pffft/pffft.c \
  $(SOURCE_DIRECTORY)/dsp/r8brain/fft/pffft_double.c \
  $(REACT_DIRECTORY)/jsi/jsi/jsi.cpp
OBJECTS := $(patsubst $(PACKAGE_DIRECTORY)/%,$(BUILD_DIRECTORY)/%.o,$(SOURCES))
PRECOMPILED_HEADER := $(BUILD_DIRECTORY)/prefix.h.gch
USE_PRECOMPILED_HEADER := -I$(BUILD_DIRECTORY) -include prefix.h

$(BUILD_DIRECTORY)/renderer.node: renderer.cpp $(wildcard *.h) $(BUILD_DIRECTORY)/library.a
	g++ $(CXXFLAGS) $(USE_PRECOMPILED_HEADER) -I$(NODE_INCLUDE_DIRECTORY) -shared \
	  -fvisibility=hidden $< $(BUILD_DIRECTORY)/library.a \
	  -Wl,--gc-sections -Wl,--exclude-libs,ALL -lpthread -ldl -o $@

$(BUILD_DIRECTORY)/library.a: $(OBJECTS)
	ar rcs $@ $^

$(PRECOMPILED_HEADER): include/prefix.h
	mkdir -p $(@D)
	g++ $(CXXFLAGS) -x c++-header $< -o $@

$(BUILD_DIRECTORY)/%.cpp.o: $(PACKAGE_DIRECTORY)/%.cpp $(PRECOMPILED_HEADER)
	mkdir -p $(@D)
	g++ $(CXXFLAGS) $(USE_PRECOMPILED_HEADER) -c $< -o $@

$(BUILD_DIRECTORY)/%.c.o: $(PACKAGE_DIRECTORY)/%.c
	mkdir -p $(@D)
	gcc $(CFLAGS) -c $< -o $@
