export const notifications = [
  `create table notice_devices (
    session_id uuid primary key references sessions on delete cascade,
    user_id uuid not null,
    language text not null,
    kinds text[] not null,
    push_token text unique,
    updated_at int8 not null
  )`,
  `create index on notice_devices (user_id)`,
  `create table notices (
    id uuid primary key default gen_random_uuid(),
    session_id uuid not null references notice_devices on delete cascade,
    kind text not null,
    actor_id uuid not null,
    project_id uuid not null,
    subject_id uuid,
    post_id uuid,
    count int not null,
    created_at int8 not null,
    push_at int8,
    tries int not null default 0
  )`,
  `create index on notices (session_id)`,
  `create index on notices (push_at) where push_at is not null`,
  `create table push_tickets (
    id text primary key,
    push_token text not null,
    sent_at int8 not null,
    check_at int8 not null
  )`,
  `create index on push_tickets (check_at)`,
  `create index on comments (project_id, task_id)`,
];
