cmake_minimum_required(VERSION 3.22)
project(PolyrowAudioEngine CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)

add_subdirectory(../cpp core)

file(GLOB binding_sources CONFIGURE_DEPENDS src/main/cpp/*.cpp ../cpp/binding/*.cpp)
add_library(PolyrowAudioEngine SHARED ${binding_sources})
target_include_directories(PolyrowAudioEngine PRIVATE ../cpp/binding)

include(../nitrogen/generated/android/PolyrowAudioEngine+autolinking.cmake)

find_package(oboe REQUIRED CONFIG)
# The generated file calls target_link_libraries without PRIVATE, and CMake forbids mixing forms.
target_link_libraries(PolyrowAudioEngine polyrow_core oboe::oboe log mediandk)
