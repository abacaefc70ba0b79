# The engine without its JavaScript binding. The Android and Node builds both link this target.
file(GLOB_RECURSE core_sources CONFIGURE_DEPENDS *.cpp)
list(FILTER core_sources EXCLUDE REGEX "/cpp/binding/")

find_package(Threads REQUIRED)

add_library(polyrow_core STATIC ${core_sources})
set_target_properties(polyrow_core PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_compile_features(polyrow_core PUBLIC cxx_std_20)
target_include_directories(polyrow_core PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(polyrow_core PUBLIC Threads::Threads)

# Without fused multiply-adds, x86-64 and ARM64 render identical bytes. Debug builds are optimized
# too, because unoptimized code misses the audio deadline. The podspec repeats these options.
target_compile_options(polyrow_core PUBLIC -O3 -ffp-contract=off -fno-math-errno -Wall -Wextra)
