// The functions that Nitro expects each platform to define.
#include <iostream>
#include <memory>  // NitroLogger.hpp uses it without including it.

#include <NitroModules/NitroLogger.hpp>
#include <NitroModules/ThreadUtils.hpp>

namespace margelo::nitro {

namespace {

thread_local std::string currentThreadName = "unnamed";

}  // namespace

void Logger::nativeLog(LogLevel level, const char* tag, const std::string& message) {
  if (level >= LogLevel::Warning) std::cerr << "[Nitro." << tag << "] " << message << '\n';
}

std::string ThreadUtils::getThreadName() { return currentThreadName; }

void ThreadUtils::setThreadName(const std::string& name) { currentThreadName = name; }

bool ThreadUtils::isUIThread() { return false; }

std::shared_ptr<Dispatcher> ThreadUtils::createUIThreadDispatcher() {
  throw std::logic_error("The Node host has no UI thread");
}

}  // namespace margelo::nitro
