cmake_minimum_required(VERSION 3.22)
project(PolyrowNodeHost CXX)

set(POLYROW_SANITIZER "" CACHE STRING "A value for -fsanitize, such as address,undefined")
option(POLYROW_PRECOMPILE_HEADERS "Halves the compile time, but hides a missing #include")

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

if(POLYROW_SANITIZER)
  add_compile_options(-fsanitize=${POLYROW_SANITIZER} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${POLYROW_SANITIZER})
endif()

get_filename_component(repository_directory ../.. ABSOLUTE)
set(modules_directory ${repository_directory}/node_modules)
set(engine_directory ${repository_directory}/packages/audio-engine)
set(generated_directory ${engine_directory}/nitrogen/generated/shared/c++)

include(nitro.cmake)
add_subdirectory(${engine_directory}/cpp core)
if(POLYROW_SANITIZER)
  # Instrumented code takes several times as long to compile at -O3.
  target_compile_options(polyrow_core PUBLIC -O1)
endif()
if(POLYROW_PRECOMPILE_HEADERS)
  target_precompile_headers(polyrow_core PRIVATE
    <algorithm> <array> <atomic> <cmath> <functional> <memory> <mutex> <span> <string> <vector>)
endif()

file(GLOB addon_sources CONFIGURE_DEPENDS
  cpp/*.cpp ${engine_directory}/cpp/binding/*.cpp ${generated_directory}/*.cpp)

add_library(polyrow MODULE ${addon_sources})
set_target_properties(polyrow PROPERTIES PREFIX "" SUFFIX ".node")
target_include_directories(polyrow SYSTEM PRIVATE
  ${generated_directory}
  ${modules_directory}/node-addon-api
  ${modules_directory}/node-api-headers/include)
target_compile_definitions(polyrow PRIVATE NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS)
target_link_libraries(polyrow PRIVATE polyrow_core nitro)

# A sanitizer replaces operator new itself.
if(NOT POLYROW_SANITIZER)
  target_compile_definitions(polyrow PRIVATE POLYROW_COUNT_ALLOCATIONS)
endif()

if(APPLE)
  # The node executable provides the Node-API symbols.
  target_link_options(polyrow PRIVATE "SHELL:-undefined dynamic_lookup")
else()
  # Binds operator new to AllocationCounter.cpp instead of the library that node has loaded.
  target_link_options(polyrow PRIVATE LINKER:-Bsymbolic-functions)
endif()

add_subdirectory(${repository_directory}/test/robustness/cpp drivers EXCLUDE_FROM_ALL)
