#include "AllocationCounter.hpp"

#include <algorithm>
#include <cstddef>
#include <cstdlib>
#include <new>

namespace {

thread_local int64_t heapOperationCount = 0;

}  // namespace

int64_t polyrow::getHeapOperationCount() { return heapOperationCount; }

#ifdef POLYROW_COUNT_ALLOCATIONS

// Like the standard library's operators, these use malloc's heap, so either can free the other's
// memory.
namespace {

void* allocateMemory(size_t byteCount, size_t alignment = alignof(std::max_align_t)) {
  ++heapOperationCount;
  void* memory = nullptr;
  if (posix_memalign(&memory, std::max(alignment, sizeof(void*)), byteCount) != 0) {
    throw std::bad_alloc();
  }
  return memory;
}

void freeMemory(void* memory) {
  if (memory != nullptr) ++heapOperationCount;
  std::free(memory);
}

}  // namespace

void* operator new(size_t byteCount) { return allocateMemory(byteCount); }
void* operator new[](size_t byteCount) { return allocateMemory(byteCount); }
void* operator new(size_t byteCount, std::align_val_t alignment) {
  return allocateMemory(byteCount, static_cast<size_t>(alignment));
}
void* operator new[](size_t byteCount, std::align_val_t alignment) {
  return allocateMemory(byteCount, static_cast<size_t>(alignment));
}

void operator delete(void* memory) noexcept { freeMemory(memory); }
void operator delete[](void* memory) noexcept { freeMemory(memory); }
void operator delete(void* memory, size_t) noexcept { freeMemory(memory); }
void operator delete[](void* memory, size_t) noexcept { freeMemory(memory); }
void operator delete(void* memory, std::align_val_t) noexcept { freeMemory(memory); }
void operator delete[](void* memory, std::align_val_t) noexcept { freeMemory(memory); }
void operator delete(void* memory, size_t, std::align_val_t) noexcept { freeMemory(memory); }
void operator delete[](void* memory, size_t, std::align_val_t) noexcept { freeMemory(memory); }

#endif
