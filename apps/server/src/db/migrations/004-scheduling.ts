export const scheduling = [
  `alter table projects
    add work_days int not null default 31,
    add archived boolean not null default false,
    add received boolean not null default false`,
  `alter table tasks add milestone boolean not null default false`,
  `alter table links
    add type text not null default 'FS' check (type in ('FS', 'SS', 'FF', 'SF')),
    add lag int not null default 0`,
];
