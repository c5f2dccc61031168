// Exposes a C++ function to JavaScript. Arguments are numbers or Float32Arrays; the result is a
// number or nothing.
#pragma once

#include <node_api.h>

template <typename Argument>
Argument readArgument(napi_env env, napi_value value) {
  if constexpr (std::is_same_v<Argument, std::span<float>>) {
    size_t length = 0;
    void *data = nullptr;
    if (napi_get_typedarray_info(env, value, nullptr, &length, &data, nullptr, nullptr) != napi_ok) {
      throw std::invalid_argument("Expected a Float32Array argument");
    }
    return {static_cast<float *>(data), length};
  } else {
    double number = 0;
    if (napi_get_value_double(env, value, &number) != napi_ok) {
      throw std::invalid_argument("Expected a number argument");
    }
    return static_cast<Argument>(number);
  }
}

template <typename Result, typename... Arguments>
napi_value callFunction(Result (*function)(Arguments...), napi_env env, napi_callback_info info) {
  std::array<napi_value, sizeof...(Arguments)> values;
  size_t valueCount = values.size();
  napi_get_cb_info(env, info, &valueCount, values.data(), nullptr, nullptr);

  napi_value result = nullptr;
  try {
    size_t index = 0;
    // A braced list is evaluated from left to right.
    std::tuple<Arguments...> arguments{readArgument<Arguments>(env, values[index++])...};
    if constexpr (std::is_void_v<Result>) {
      std::apply(function, arguments);
    } else {
      napi_create_double(env, std::apply(function, arguments), &result);
    }
  } catch (const std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
  }
  return result;
}

template <auto function>
void bindFunction(napi_env env, napi_value exports, const char *name) {
  auto callback = [](napi_env env, napi_callback_info info) {
    return callFunction(function, env, info);
  };
  napi_value value;
  napi_create_function(env, name, NAPI_AUTO_LENGTH, callback, nullptr, &value);
  napi_set_named_property(env, exports, name, value);
}

#define BIND_FUNCTION(function) bindFunction<function>(env, exports, #function)
