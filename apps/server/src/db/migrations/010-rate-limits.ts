// Unlogged: counting needs no sync to disk, and a crash may forget the counts.
export const rateLimits = [
  `create unlogged table request_counts (key text primary key, count int not null, ends_at int8 not null)`,
];
