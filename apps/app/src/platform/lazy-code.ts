// A phone build has all its code in one bundle.
export {};
