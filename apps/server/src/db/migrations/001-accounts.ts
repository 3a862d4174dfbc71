export const accounts = [
  `create table users (
    id uuid primary key,
    email text not null unique,
    display_name text not null,
    created_at int8 not null
  )`,
  `create table secrets (
    name text primary key,
    value text not null
  )`,
  `create table sign_in_codes (
    email text primary key,
    hash text,
    expires_at int8 not null,
    tries int not null,
    sent int not null,
    counted_since int8 not null
  )`,
  `create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    device text not null,
    created_at int8 not null,
    last_used_at int8 not null
  )`,
  `create index on sessions (user_id)`,
  `create table passkeys (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    credential_id text not null unique,
    public_key text not null,
    counter int8 not null,
    device text not null,
    created_at int8 not null,
    last_used_at int8
  )`,
  `create index on passkeys (user_id)`,
  `create table passkey_challenges (
    challenge text primary key,
    user_id uuid references users on delete cascade,
    expires_at int8 not null
  )`,
  `create table entitlements (
    user_id uuid primary key references users on delete cascade,
    starter boolean not null default false,
    pro_active boolean not null default false,
    pro_expires_at int8
  )`,
];
