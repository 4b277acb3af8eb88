// A phone has these, and Node doesn't.
global.requestIdleCallback = (work) => setTimeout(work);
global.cancelIdleCallback = (timer) => clearTimeout(timer);
