export const restores = [
  `create table restores (at int8 primary key)`,
  `alter table projects add restored_seq int8 not null default 0, add members_seq int8 not null default 0`,
  `alter table conversations add restored_seq int8 not null default 0`,
];
