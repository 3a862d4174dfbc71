// An author is no foreign key: what they wrote outlasts their account.
export const talk = [
  `create table comments (
    project_id uuid not null references projects on delete cascade,
    id uuid not null,
    seq int8 not null,
    task_id uuid not null,
    author_id uuid not null,
    body text not null,
    attachments jsonb not null,
    copied_from jsonb,
    created_at int8 not null,
    updated_at int8 not null,
    deleted_at int8,
    primary key (project_id, id)
  )`,
  `create index on comments (project_id, seq, id)`,
  `create table conversations (
    id uuid primary key,
    project_id uuid not null references projects on delete cascade,
    kind text not null check (kind in ('direct', 'group')),
    name text not null,
    epoch uuid not null,
    seq int8 not null,
    length int not null,
    created_at int8 not null
  )`,
  `create index on conversations (project_id)`,
  `create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null,
    active boolean not null,
    read_to int not null,
    muted boolean not null,
    primary key (conversation_id, user_id)
  )`,
  `create index on conversation_members (user_id)`,
  `create table messages (
    conversation_id uuid not null references conversations on delete cascade,
    n int not null,
    id uuid not null,
    seq int8 not null,
    sender_id uuid not null,
    body text not null,
    attachments jsonb not null,
    copied_from jsonb,
    created_at int8 not null,
    deleted_at int8,
    primary key (conversation_id, n),
    unique (conversation_id, id)
  )`,
  `create index on messages (conversation_id, seq)`,
];
