export const invites = [
  `create table invite_links (
    id uuid primary key,
    project_id uuid not null references projects on delete cascade,
    hash text not null unique,
    created_at int8 not null,
    expires_at int8 not null,
    used_by uuid references users on delete cascade
  )`,
  `create index on invite_links (project_id)`,
  `create table sent_invites (
    sender_id uuid not null references users on delete cascade,
    email text not null,
    sent_at int8 not null
  )`,
  `create index on sent_invites (sender_id)`,
];
