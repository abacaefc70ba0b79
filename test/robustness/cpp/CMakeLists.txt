# Programs that drive the engine without Node. dev/node-host/CMakeLists.txt includes this directory.
add_library(driver_support OBJECT DriverPlatform.cpp Recording.cpp)
target_link_libraries(driver_support PUBLIC polyrow_core)

function(add_driver name)
  add_executable(${name} ${ARGN})
  set_target_properties(${name} PROPERTIES RUNTIME_OUTPUT_DIRECTORY ${PROJECT_BINARY_DIR})
  target_link_libraries(${name} PRIVATE driver_support)
endfunction()

function(add_fuzzer name)
  add_driver(${name} ${ARGN})
  target_link_options(${name} PRIVATE -fsanitize=fuzzer)
endfunction()

# With a static libstdc++, the wrappers also see the calls that the standard library makes.
function(add_guarded_driver name)
  add_driver(${name} ${ARGN} RealtimeGuard.cpp)
  target_link_options(${name} PRIVATE -static-libstdc++)
  foreach(symbol malloc aligned_alloc free pthread_mutex_lock pthread_cond_signal
      pthread_cond_broadcast pthread_once __cxa_guard_acquire)
    target_link_options(${name} PRIVATE LINKER:--wrap=${symbol})
  endforeach()
endfunction()

add_driver(block_cost BlockCost.cpp)
add_driver(heap_usage HeapUsage.cpp)
add_driver(non_finite_effect NonFiniteEffect.cpp)
add_driver(render_hash RenderHash.cpp)
add_driver(stress Stress.cpp AudioThread.cpp)

add_fuzzer(fuzz_audio_file FuzzAudioFile.cpp)
add_fuzzer(fuzz_midi FuzzMidi.cpp)
add_fuzzer(fuzz_sampler FuzzSampler.cpp NumberFuzzing.cpp)
add_fuzzer(fuzz_update FuzzUpdate.cpp NumberFuzzing.cpp)

add_guarded_driver(guarded_render_hash RenderHash.cpp)
add_guarded_driver(guarded_stress Stress.cpp AudioThread.cpp)
