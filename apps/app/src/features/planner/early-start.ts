// A phone may start the script for a widget alone, which must not open the plans. Its routes start the reading.
export {};
