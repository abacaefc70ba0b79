// Aborts when a render call allocates, frees, locks or initializes a function's static variable.
// The linker's --wrap option sends each call of a function to __wrap_<function>.
#include <pthread.h>

#include <cstdint>
#include <cstdio>
#include <cstdlib>

#include "Recording.hpp"

namespace {

void abortIfRendering(const char* functionName) {
  if (!polyrow::isRendering) return;
  polyrow::isRendering = false;
  std::fprintf(stderr, "The audio thread called %s\n", functionName);
  std::abort();
}

}  // namespace

#define POLYROW_FORBID(Result, name, parameters, arguments) \
  extern "C" Result __real_##name parameters;               \
  extern "C" Result __wrap_##name parameters {              \
    abortIfRendering(#name);                                \
    return __real_##name arguments;                         \
  }

POLYROW_FORBID(void*, malloc, (size_t size), (size))
POLYROW_FORBID(void*, aligned_alloc, (size_t alignment, size_t size), (alignment, size))
POLYROW_FORBID(void, free, (void* memory), (memory))
POLYROW_FORBID(int, pthread_mutex_lock, (pthread_mutex_t * mutex), (mutex))
POLYROW_FORBID(int, pthread_cond_signal, (pthread_cond_t * condition), (condition))
POLYROW_FORBID(int, pthread_cond_broadcast, (pthread_cond_t * condition), (condition))
POLYROW_FORBID(int, pthread_once, (pthread_once_t * flag, void (*function)()), (flag, function))
POLYROW_FORBID(int, __cxa_guard_acquire, (int64_t * guard), (guard))
