// Browsers draw no widgets.
export {};
