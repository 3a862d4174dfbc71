// No foreign keys: a row must outlast its project and its users, until its file has been removed.
export const attachments = [
  `create table attachments (
    project_id uuid not null,
    id uuid not null,
    owner_id uuid not null,
    uploader_id uuid not null,
    parent_type text check (parent_type in ('comment', 'message')),
    parent_id uuid,
    conversation_id uuid,
    name text,
    bytes int,
    sha256 text,
    served_as text,
    created_at int8 not null,
    hidden_at int8,
    primary key (project_id, id)
  )`,
  `create index on attachments (owner_id)`,
  `create table attachment_usage (owner_id uuid primary key, bytes int8 not null)`,
];
