export const purchases = [
  `create table billing_mode (
    only_row boolean primary key default true check (only_row),
    mode text not null
  )`,
  `insert into billing_mode (mode) values ('free')`,
  `create table free_unlocks (
    user_id uuid not null references users on delete cascade,
    product text not null,
    primary key (user_id, product)
  )`,
  // Until now, a plan could be had in no other way.
  `insert into free_unlocks
    select user_id, 'starter' from entitlements where starter
    union all select user_id, 'pro' from entitlements where pro_active`,
  `create table grants (
    email text not null,
    product text not null,
    primary key (email, product)
  )`,
  `create table purchases (
    store text not null,
    id text not null,
    user_id uuid references users on delete set null,
    product text not null,
    state text not null,
    paid_until int8,
    renews boolean not null default false,
    voided boolean not null default false,
    test boolean not null default false,
    checked_at int8 not null,
    check_at int8,
    primary key (store, id)
  )`,
  `create index on purchases (user_id)`,
  `create index on purchases (check_at) where check_at is not null`,
];
