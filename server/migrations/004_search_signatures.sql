-- Up Migration

-- Returns a Bloom filter of every substring of one to three characters in the words of search_text. If a text contains
-- a term, its signature has every bit of the term's signature. The bits of trigrams come first, being the most selective.
-- Stored signatures depend on this definition: a migration that changes it must also compute them again.
create function compute_search_signature(search_text text) returns bit(1020)
language plpgsql immutable strict parallel safe as $$
declare
  -- Both counts are prime, so that a remainder is a good hash.
  trigram_bit_count constant integer := 601;
  other_bit_count constant integer := 419;
  signature bit(1020) := 0::bit(1020);
  code_point integer;
  current_character text;
  -- Up to two last code points of the current word, in 21 bits each.
  bigram bigint := 0;
begin
  foreach current_character in array string_to_array(search_text, null) loop
    if current_character = ' ' then
      bigram := 0;
      continue;
    end if;
    code_point := ascii(current_character);
    if bigram >= 1 << 21 then
      signature := set_bit(signature, (((bigram << 21) + code_point) % trigram_bit_count)::integer, 1);
    end if;
    bigram := ((bigram % (1 << 21)) << 21) + code_point;
    signature := set_bit(
      set_bit(signature, trigram_bit_count + (bigram % other_bit_count)::integer, 1),
      trigram_bit_count + code_point % other_bit_count, 1);
  end loop;
  return signature;
end
$$;

drop index search_entries_user_id_idx;

alter table search_entries
  add column signature bit(1020) not null generated always as (compute_search_signature(search_text)) stored;

-- A search scans this index alone, and reads the table only for the entries whose signature matches.
create index search_entries_user_id_idx on search_entries (user_id, sent_at desc, item_id) include (signature);

-- An index-only scan still reads the pages that changed since the last vacuum, by default up to a fifth of the table.
alter table search_entries set (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);

-- Down Migration

alter table search_entries reset (autovacuum_vacuum_scale_factor, autovacuum_vacuum_insert_scale_factor);

drop index search_entries_user_id_idx;
alter table search_entries drop column signature;
drop function compute_search_signature;

create index search_entries_user_id_idx on search_entries (user_id, sent_at desc, item_id);
