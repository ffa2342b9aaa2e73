// React captures a stack for every element, and Reanimated for every worklet. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset wraps this same function in `jest.fn`, which would record React's calls for every component.
performance.now = Date.now;
