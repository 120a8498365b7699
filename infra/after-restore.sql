-- Run on any restored copy of the database (dump, snapshot or lagging replica) before Ebbkey starts.
-- The copy does not know what was opened, locked or revoked after it was taken, so everything that
-- grants access ends here.
begin;

-- Cascades to file chunks, email codes and download tokens.
truncate ciphertexts cascade;

update secrets
set state = 'expired', lock_reason = null, expires_at = least(expires_at, now()), version = version + 1
where state in ('active', 'locked');

update envelopes
set state = 'expired', expires_at = least(expires_at, now())
where state in ('open', 'submitted');

truncate sessions, invitations, authorization_codes, authorization_requests, sign_in_nonces cascade;

commit;
