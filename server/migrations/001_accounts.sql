-- Up Migration

create table users (
  id uuid primary key,
  email text not null,
  display_name text not null,
  locale text not null check (locale in ('system', 'he', 'en')),
  theme text not null check (theme in ('system', 'light', 'dark')),
  -- Sender names that the user identified as their own, most recent first.
  self_senders text[] not null,
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);

-- Partial, so that signing in after a deletion request creates a new account.
create unique index users_email_key on users (email) where deletion_requested_at is null;
create index users_deletion_requested_at_idx on users (deletion_requested_at) where deletion_requested_at is not null;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  generation integer not null,
  expires_at timestamptz not null
);

create index sessions_user_id_idx on sessions (user_id);
create index sessions_expires_at_idx on sessions (expires_at);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table rate_limit_counters (
  key_hash text primary key,
  hit_count integer not null,
  expires_at timestamptz not null
);

-- Down Migration

drop table rate_limit_counters, sign_in_codes, sessions, users;
