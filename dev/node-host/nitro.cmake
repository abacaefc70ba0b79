# Nitro's portable core and JSI, as the static library "nitro".
set(nitro_directory ${modules_directory}/react-native-nitro-modules/cpp/core)
set(jsi_directory ${modules_directory}/react-native/ReactCommon/jsi)
set(nitro_include_directory ${CMAKE_BINARY_DIR}/include)

# Generated code includes <NitroModules/Name.hpp>, the flat layout of CocoaPods and Prefab.
# These must be links: #pragma once treats a copy as a different file.
file(GLOB_RECURSE nitro_headers CONFIGURE_DEPENDS ${nitro_directory}/*.hpp)
file(MAKE_DIRECTORY ${nitro_include_directory}/NitroModules)
foreach(header ${nitro_headers})
  get_filename_component(header_name ${header} NAME)
  file(CREATE_LINK ${header} ${nitro_include_directory}/NitroModules/${header_name} SYMBOLIC)
endforeach()

file(GLOB_RECURSE nitro_sources CONFIGURE_DEPENDS ${nitro_directory}/*.cpp)
add_library(nitro STATIC ${nitro_sources} ${jsi_directory}/jsi/jsi.cpp)
target_include_directories(nitro SYSTEM PUBLIC
  ${nitro_include_directory} ${nitro_include_directory}/NitroModules ${jsi_directory})

# Makes Nitro report a disposed object or an argument of the wrong type instead of crashing.
target_compile_options(nitro PUBLIC -DNITRO_DEBUG -UNDEBUG)
# NitroTypeInfo.cpp omits <unordered_map>, which libstdc++ does not include transitively.
target_compile_options(nitro PRIVATE -O1 -w "SHELL:-include unordered_map")
