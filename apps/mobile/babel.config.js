// React Compiler would move a callback that captures nothing, such as the argument of reduce, out
// of its worklet. The worklet then calls a function of the JavaScript thread, which throws on a
// phone and works in a browser.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]] };
