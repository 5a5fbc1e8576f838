-- Up Migration

-- Foreign keys form one chain (users, spaces, chats, items), so cascades lock rows in one order.
-- Each key of the chain includes user_id, so a row cannot reference another user's parent.
-- Exports carry no time zone, so times from a chat are wall-clock text.

create table spaces (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  normalized_name text not null,
  emoji text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (id, user_id),
  unique (user_id, normalized_name)
);

create table chats (
  id uuid primary key,
  user_id uuid not null,
  space_id uuid not null,
  idempotency_key text not null,
  content_hash text not null,
  title text not null,
  normalized_title text not null,
  lang_hint text not null,
  date_order text not null,
  time_zone text not null,
  period_start text not null,
  period_end text not null,
  message_count integer not null,
  is_truncated boolean not null,
  senders text[] not null,
  self_sender text,
  is_self_sender_answered boolean not null,
  is_reimport boolean not null,
  status text not null check (status in ('reading', 'summarizing', 'done', 'failed')),
  queued_at timestamptz not null,
  created_at timestamptz not null,
  transcript_expires_at timestamptz not null,
  summary_expires_at timestamptz not null,
  foreign key (space_id, user_id) references spaces (id, user_id) on delete cascade,
  unique (id, user_id),
  unique (user_id, idempotency_key)
);

create index chats_space_id_idx on chats (space_id, normalized_title);
create index chats_summary_expires_at_idx on chats (summary_expires_at);
create index chats_queued_at_idx on chats (queued_at) where status in ('reading', 'summarizing');

-- A table of its own, so that backups can exclude it.
create table transcripts (
  chat_id uuid primary key,
  user_id uuid not null,
  messages_json text not null,
  expires_at timestamptz not null,
  foreign key (chat_id, user_id) references chats (id, user_id) on delete cascade
);

-- A transcript lasts one day, which does not justify compressing it during the upload.
alter table transcripts alter column messages_json set storage external;

create index transcripts_expires_at_idx on transcripts (expires_at);

create table items (
  id uuid primary key,
  user_id uuid not null,
  space_id uuid not null,
  chat_id uuid not null,
  -- Versions of one item across re-imports share lineage_id and are ordered by (chat_period_end, sequence_number).
  lineage_id uuid not null,
  sequence_number bigint generated always as identity,
  expires_at timestamptz not null,
  chat_period_end text collate "C" not null,
  sent_at text collate "C" not null,
  type text not null check (type in ('event', 'todo', 'decision', 'question', 'topic')),
  change text check (change in ('new', 'changed')),
  -- The summarizer's values, and the user's changes to them. Only `overrides` is ever updated.
  extracted json not null,
  overrides jsonb not null,
  is_dismissed boolean not null generated always as (overrides @> '{"dismissed": true}') stored,
  source_ranges json not null,
  source_hashes json not null,
  foreign key (chat_id, user_id) references chats (id, user_id) on delete cascade
);

create index items_chat_id_idx on items (chat_id, type, is_dismissed);
create index items_lineage_id_idx on items (lineage_id);
create index items_space_id_idx on items (space_id);

-- A search can scan all of a user's rows, which takes half as long on these narrow rows as on items.
create table search_entries (
  item_id uuid primary key references items on delete cascade,
  user_id uuid not null,
  search_text text not null,
  sent_at text collate "C" not null
);

alter table search_entries alter column search_text set storage external;

create index search_entries_user_id_idx on search_entries (user_id, sent_at desc, item_id);

-- An item that a later Chat no longer reports, although that Chat contains its source messages.
create table obsolete_items (
  item_id uuid not null references items on delete cascade,
  later_chat_id uuid not null references chats on delete cascade,
  primary key (item_id, later_chat_id)
);

create index obsolete_items_later_chat_id_idx on obsolete_items (later_chat_id);

-- Down Migration

drop table obsolete_items, search_entries, items, transcripts, chats, spaces;
